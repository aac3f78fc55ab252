import { useState } from 'react';
import {
  extractSignInCode,
  isPlausibleEmail,
  SIGN_IN_CODE_LENGTH,
} from '../../domain/account/signInInput';
import { t } from '../../locales/i18n';
import { getErrorCode, getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/feedback/toast';
import { useApp } from '../useApp';
import { useAsyncAction } from '../useAsyncAction';
import { useClockValue } from '../useClockValue';

const RESEND_DELAY_MS = 30_000;

export function describeSignInError(error: unknown): string {
  return getErrorMessage(error, t('onboarding.needsConnection'));
}

/** Collects an address, mails a code to it, and passes both to `submitCode`. */
export function useEmailCodeForm(
  initialEmail: string,
  submitCode: (email: string, code: string) => Promise<void>,
) {
  const { publicApi, services } = useApp();
  const [email, setEmail] = useState(initialEmail);
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [codeSentAtMs, setCodeSentAtMs] = useState<number | null>(null);
  const resendInSeconds = useClockValue(
    (nowMs) => Math.max(Math.ceil(((codeSentAtMs ?? 0) + RESEND_DELAY_MS - nowMs) / 1000), 0),
    500,
  );

  const sending = useAsyncAction(async () => {
    await publicApi.requestCode({ body: { email: email.trim() } });
    if (codeSentAtMs !== null) showToast(t('onboarding.code.resent'));
    setCode('');
    setCodeSentAtMs(services.clock.now());
  }, describeSignInError);
  const verifying = useAsyncAction(async (enteredCode: string) => {
    setFieldError(null);
    try {
      await submitCode(email.trim(), enteredCode);
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_code') throw error;
      setFieldError(getErrorMessage(error));
    }
  }, describeSignInError);

  function clearErrors(): void {
    setFieldError(null);
    sending.clearError();
    verifying.clearError();
  }

  return {
    email,
    code,
    resendInSeconds,
    isCodeSent: codeSentAtMs !== null,
    isSending: sending.isRunning,
    isVerifying: verifying.isRunning,
    /** What is wrong with the address or code as typed. */
    fieldError,
    /** A failure that correcting the field would not fix, such as a lost connection. */
    requestError: sending.error ?? verifying.error,
    changeEmail: (text: string) => {
      setEmail(text);
      clearErrors();
    },
    changeCode: (text: string) => {
      const enteredCode = extractSignInCode(text);
      setCode(enteredCode);
      clearErrors();
      const isNewlyComplete = enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code;
      if (isNewlyComplete) verifying.run(enteredCode);
    },
    sendCode: () => {
      clearErrors();
      if (isPlausibleEmail(email)) sending.run();
      else setFieldError(t('onboarding.email.invalid'));
    },
    verifyCode: () => verifying.run(code),
    editEmail: () => {
      setCodeSentAtMs(null);
      clearErrors();
    },
  };
}

export type EmailCodeForm = ReturnType<typeof useEmailCodeForm>;
