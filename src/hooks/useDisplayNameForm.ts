import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSuccessFeedback } from '../components/ui';
import { useErrorMessage } from './useErrorMessage';
import { useSession } from './useSession';

const MAX_DISPLAY_NAME_LENGTH = 80;

interface DisplayNameForm {
  control: Control<{ displayName: string }>;
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
}

export function useDisplayNameForm(): DisplayNameForm {
  const { t } = useTranslation();
  const { user, updateUser } = useSession();
  const getErrorMessage = useErrorMessage();
  const showSuccess = useSuccessFeedback();
  const displayNameSchema = z
    .string()
    .trim()
    .min(1, t('settings.account.nameRequired'))
    .max(
      MAX_DISPLAY_NAME_LENGTH,
      t('settings.account.nameTooLong', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
    );
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(z.object({ displayName: displayNameSchema })),
    defaultValues: { displayName: user?.displayName ?? '' },
  });

  const saveName = handleSubmit(async (values) => {
    try {
      await updateUser(values);
      reset(values);
      showSuccess(t('settings.account.saved'));
    } catch (error) {
      setError('displayName', { message: getErrorMessage(error) });
    }
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submit: () => void saveName(),
  };
}
