import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ title, message, onRetry, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      artwork="error"
      title={title ?? t('common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
