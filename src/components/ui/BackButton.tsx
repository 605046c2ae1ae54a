import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  /** `close` leaves an editor. */
  kind?: 'back' | 'close';
  isFloating?: boolean;
}

export function BackButton({ kind = 'back', isFloating }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={kind === 'back' ? t('common.back') : t('common.close')}
      variant={isFloating ? 'floating' : 'surface'}
      onPress={() => navigation.goBack()}
    />
  );
}
