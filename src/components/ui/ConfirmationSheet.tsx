import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationSheetProps extends Confirmation {
  isVisible: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet isVisible={isVisible} title={title} isDismissible={!isLoading} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <FieldMessage error={error} />
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isLoading}
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
