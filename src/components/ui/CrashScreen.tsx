import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** The error boundary's fallback. It needs no provider. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState message={t('common.crashMessage')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
