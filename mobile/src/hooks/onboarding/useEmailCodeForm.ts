import { useState } from 'react';
import {
  extractSignInCode,
  isPlausibleEmail,
  SIGN_IN_CODE_LENGTH,
} from '../../domain/account/signInInput';
import { t } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/apiError';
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
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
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
  const verifying = useAsyncAction(
    (enteredCode: string) => submitCode(email.trim(), enteredCode),
    describeSignInError,
  );

  return {
    email,
    code,
    resendInSeconds,
    isCodeSent: codeSentAtMs !== null,
    isSending: sending.isRunning,
    isVerifying: verifying.isRunning,
    error: isEmailInvalid ? t('onboarding.email.invalid') : (sending.error ?? verifying.error),
    changeEmail: (text: string) => {
      setEmail(text);
      setIsEmailInvalid(false);
      sending.clearError();
    },
    changeCode: (text: string) => {
      const enteredCode = extractSignInCode(text);
      setCode(enteredCode);
      sending.clearError();
      verifying.clearError();
      const isNewlyComplete = enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code;
      if (isNewlyComplete) verifying.run(enteredCode);
    },
    sendCode: () => {
      verifying.clearError();
      if (isPlausibleEmail(email)) sending.run();
      else setIsEmailInvalid(true);
    },
    verifyCode: () => verifying.run(code),
    editEmail: () => {
      setCodeSentAtMs(null);
      sending.clearError();
      verifying.clearError();
    },
  };
}

export type EmailCodeForm = ReturnType<typeof useEmailCodeForm>;
