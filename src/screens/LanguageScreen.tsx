import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldMessage, ListRow, RowGroup, ScreenHeader, ScrollScreen } from '../components/ui';
import { useSettings } from '../hooks/useSettings';
import { getDeviceLanguage } from '../i18n/i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const chosenLanguage = useSettings((settings) => settings.language);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.language.title')} />}>
      <RowGroup radioGroupLabel={t('settings.language.title')}>
        <ListRow
          title={t('settings.language.device')}
          subtitle={LANGUAGE_NAMES[getDeviceLanguage()]}
          isSelected={chosenLanguage === null}
          onPress={() => updateSettings({ language: null })}
        />
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === chosenLanguage}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </RowGroup>
      <FieldMessage hint={t('settings.language.hint')} />
    </ScrollScreen>
  );
}
