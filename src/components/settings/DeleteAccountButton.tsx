import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useSession';
import { Button, ConfirmationSheet, useToast } from '../ui';

export function DeleteAccountButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
  });
  return (
    <>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label={t('settings.deleteAccount.action')}
        onPress={() => {
          deletion.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message', { email })}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isLoading={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
