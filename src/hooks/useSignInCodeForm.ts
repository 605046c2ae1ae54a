import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui';
import { parseCodeInput, SIGN_IN_CODE_LENGTH } from '../domain/auth/credentials';
import { isApiError } from '../services/api/ApiError';
import { useCountdown } from './useCountdown';
import { useErrorMessage } from './useErrorMessage';
import { useSession } from './useSession';

const RESEND_DELAY_SECONDS = 30;

/** What the main button does after a failure. */
type Recovery = 'verify' | 'retype' | 'resend';

interface SignInCodeForm {
  code: string;
  error: string | undefined;
  recovery: Recovery | undefined;
  isBusy: boolean;
  resendDelaySeconds: number;
  changeCode: (text: string) => void;
  submit: () => void;
  resendCode: () => void;
}

function getRecovery(error: unknown): Recovery {
  if (isApiError(error, 'invalid_code')) return 'retype';
  const isCodeUnusable =
    isApiError(error, 'code_expired') || isApiError(error, 'too_many_attempts');
  return isCodeUnusable ? 'resend' : 'verify';
}

/** Verifies the code as soon as its last digit is entered. */
export function useSignInCodeForm(email: string): SignInCodeForm {
  const { t } = useTranslation();
  const { signIn, requestCode } = useSession();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<{ message: string; recovery?: Recovery } | null>(null);

  async function verifyCode(completeCode: string): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    try {
      await signIn(email, completeCode);
    } catch (error) {
      setFailure({ message: getErrorMessage(error), recovery: getRecovery(error) });
      setIsBusy(false);
    }
  }

  async function resendCode(): Promise<void> {
    if (isBusy) return;
    setFailure(null);
    setIsBusy(true);
    try {
      await requestCode(email);
      setCode('');
      countdown.restart();
      showToast(t('auth.code.resent'));
    } catch (error) {
      setFailure({ message: getErrorMessage(error), recovery: 'resend' });
    }
    setIsBusy(false);
  }

  function changeCode(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    setFailure(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verifyCode(nextCode);
  }

  function submit(): void {
    if (isBusy) return;
    if (failure?.recovery === 'resend') void resendCode();
    else if (failure?.recovery === 'retype') changeCode('');
    else if (code.length === SIGN_IN_CODE_LENGTH) void verifyCode(code);
    else setFailure({ message: t('auth.code.incomplete') });
  }

  return {
    code,
    error: failure?.message,
    recovery: failure?.recovery,
    isBusy,
    resendDelaySeconds: countdown.remainingSeconds,
    changeCode,
    submit,
    resendCode,
  };
}
