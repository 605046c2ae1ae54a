import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from '../components/auth/SignInLayout';
import { Button, FormTextField } from '../components/ui';
import { useEmailForm } from '../hooks/useEmailForm';
import type { ScreenProps } from '../navigation/params';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactNode {
  const { t } = useTranslation();
  const form = useEmailForm((email) => navigation.navigate('SignInCode', { email }));
  return (
    <SignInLayout title={t('auth.email.title')} description={t('auth.email.description')}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        error={form.error}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
      <Button
        label={form.canRetry ? t('common.retry') : t('auth.email.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </SignInLayout>
  );
}
