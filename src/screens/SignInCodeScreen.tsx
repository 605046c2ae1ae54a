import { useRef, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CodeInput } from '../components/auth/CodeInput';
import { SignInLayout } from '../components/auth/SignInLayout';
import { Button, FieldMessage, Text } from '../components/ui';
import { useSignInCodeForm } from '../hooks/useSignInCodeForm';
import type { ScreenProps } from '../navigation/params';
import { spacing } from '../theme';

interface ResendControlProps {
  delaySeconds: number;
  onResend: () => void;
}

function ResendControl({ delaySeconds, onResend }: ResendControlProps): ReactNode {
  const { t } = useTranslation();
  if (delaySeconds === 0) {
    return (
      <Button variant="text" size="compact" label={t('auth.code.resend')} onPress={onResend} />
    );
  }
  return (
    <Text variant="caption" color="textSecondary" align="center" isTabular style={styles.countdown}>
      {t('auth.code.resendIn', { time: `0:${String(delaySeconds).padStart(2, '0')}` })}
    </Text>
  );
}

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useSignInCodeForm(email);
  const inputRef = useRef<TextInput>(null);
  const needsNewCode = form.recovery === 'resend';
  const submitLabel = form.recovery ? t('common.retry') : t('auth.code.submit');
  const description = (
    <Trans i18nKey="auth.code.description" components={{ email: <EmailAddress email={email} /> }} />
  );
  return (
    <SignInLayout title={t('auth.code.title')} description={description}>
      <View style={styles.group}>
        <CodeInput
          ref={inputRef}
          code={form.code}
          isInvalid={form.error !== undefined}
          onChangeText={form.changeCode}
          onSubmit={form.submit}
        />
        <FieldMessage error={form.error} />
      </View>
      <View style={styles.group}>
        <Button
          label={needsNewCode ? t('auth.code.resend') : submitLabel}
          isLoading={form.isBusy}
          onPress={() => {
            form.submit();
            inputRef.current?.focus();
          }}
        />
        {!needsNewCode && (
          <ResendControl delaySeconds={form.resendDelaySeconds} onResend={form.resendCode} />
        )}
      </View>
    </SignInLayout>
  );
}

/** The address is a prop and not an interpolated value, which Trans would parse as markup. */
function EmailAddress({ email }: { email: string }): ReactNode {
  return <Text variant="bodyStrong">{email}</Text>;
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  countdown: { paddingVertical: spacing.sm },
});
