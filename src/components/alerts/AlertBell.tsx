import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadAlerts } from '../../hooks/useAlerts';
import { IconButton } from '../ui';

export function AlertBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadAlerts().length;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('alerts.bell.unread', { count }) : t('alerts.bell.label')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
