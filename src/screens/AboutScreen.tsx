import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import { AppIcon } from '../components/settings/AppIcon';
import { CreditRow } from '../components/settings/CreditRow';
import { DATA_CREDITS, SOFTWARE_CREDITS } from '../components/settings/credits';
import { RowGroup, ScreenHeader, ScrollScreen, SectionHeader, Text } from '../components/ui';
import { spacing } from '../theme';

const DATA_PURPOSES = Object.keys(DATA_CREDITS) as (keyof typeof DATA_CREDITS)[];

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.about.title')} />}>
      <View style={styles.brand}>
        <AppIcon size={72} />
        <View>
          <Text variant="heading" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" selectable>
            {t('settings.about.version', { version })}
          </Text>
        </View>
      </View>
      <SectionHeader variant="overline" title={t('settings.about.data')} />
      <RowGroup>
        {DATA_PURPOSES.map((purpose) => (
          <CreditRow
            key={purpose}
            credit={DATA_CREDITS[purpose]}
            purpose={t(`settings.about.purposes.${purpose}`)}
          />
        ))}
      </RowGroup>
      <SectionHeader variant="overline" title={t('settings.about.software')} />
      <RowGroup>
        {SOFTWARE_CREDITS.map((credit) => (
          <CreditRow key={credit.name} credit={credit} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
