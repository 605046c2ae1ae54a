import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '../domain/auth/credentials';
import { isApiError } from '../services/api/ApiError';
import { useErrorMessage } from './useErrorMessage';
import { useSession } from './useSession';

const formSchema = z.object({ email: emailSchema });

interface EmailForm {
  control: Control<z.infer<typeof formSchema>>;
  error: string | undefined;
  /** True if the request failed for a reason other than the address. */
  canRetry: boolean;
  isSubmitting: boolean;
  submit: () => void;
}

export function useEmailForm(onCodeSent: (email: string) => void): EmailForm {
  const { t } = useTranslation();
  const { requestCode, expiredEmail } = useSession();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });
  const { errors, isSubmitting } = formState;

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      if (isApiError(error) && 'email' in error.fields) setError('email', { type: 'server' });
      else setError('root', { message: getErrorMessage(error) });
    }
  });

  return {
    control,
    error: errors.email ? t('auth.email.invalid') : errors.root?.message,
    canRetry: errors.root !== undefined,
    isSubmitting,
    submit: () => {
      if (!isSubmitting) void sendCode();
    },
  };
}
