import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { SheetProps } from './Sheet';
import { SheetModal } from './SheetModal';

/** A full-height modal with a close button, for a search and its list. Its content has no padding. */
export function FullScreenSheet({
  isVisible,
  title,
  onClose,
  children,
}: Pick<SheetProps, 'isVisible' | 'title' | 'onClose' | 'children'>): ReactNode {
  const { t } = useTranslation();
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  return (
    <SheetModal isVisible={isVisible} label={title} animationType="slide" onRequestClose={onClose}>
      <Screen header={<ScreenHeader title={title} leading={closeButton} />}>
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </Screen>
    </SheetModal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
