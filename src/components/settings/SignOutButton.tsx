import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useSession';
import { usePendingEditCount } from '../../hooks/useSyncStatus';
import { Button, useConfirm, useToast } from '../ui';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const pendingEditCount = usePendingEditCount();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  const confirmation =
    pendingEditCount > 0
      ? {
          title: t('settings.signOut.unsyncedTitle', { count: pendingEditCount }),
          message: t('settings.signOut.unsyncedMessage'),
          confirmLabel: t('settings.signOut.unsyncedConfirm'),
          isDestructive: true,
        }
      : {
          title: t('settings.signOut.title'),
          message: t('settings.signOut.message'),
          confirmLabel: t('settings.signOut.action'),
        };

  async function confirmSignOut(): Promise<void> {
    if (!(await confirm(confirmation))) return;
    await signOut().catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('settings.signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
