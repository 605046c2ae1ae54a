import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/format/joinDetails';
import { Icon, ListRow, useToast } from '../ui';
import type { Credit } from './credits';

export function CreditRow({ credit, purpose }: { credit: Credit; purpose?: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  return (
    <ListRow
      title={credit.name}
      subtitle={joinDetails(purpose, credit.license ?? t('settings.about.publicDomain'))}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() =>
        openURL(credit.url).catch(() => showToast(t('settings.about.linkFailed'), 'error'))
      }
    />
  );
}
