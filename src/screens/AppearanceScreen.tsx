import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ThemePreview } from '../components/settings/ThemePreview';
import {
  Card,
  FieldMessage,
  RadioIndicator,
  ScreenHeader,
  ScrollScreen,
  Text,
  Touchable,
} from '../components/ui';
import { useSettings } from '../hooks/useSettings';
import { spacing, type Appearance } from '../theme';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const chosenAppearance = useSettings((settings) => settings.appearance);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.appearance.title')} />}>
      <Card role="radiogroup" aria-label={t('settings.appearance.title')} style={styles.options}>
        {APPEARANCES.map((appearance) => (
          <Touchable
            key={appearance}
            role="radio"
            aria-checked={appearance === chosenAppearance}
            onPress={() => updateSettings({ appearance })}
            style={styles.option}
          >
            <ThemePreview appearance={appearance} />
            <Text variant="label" align="center">
              {t(`settings.appearance.options.${appearance}`)}
            </Text>
            <RadioIndicator isSelected={appearance === chosenAppearance} />
          </Touchable>
        ))}
      </Card>
      <FieldMessage hint={t('settings.appearance.hint')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
