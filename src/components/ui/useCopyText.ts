import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useSuccessFeedback } from './useSuccessFeedback';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  return async (text) => {
    await setStringAsync(text);
    showSuccess(t('common.copied'));
  };
}
