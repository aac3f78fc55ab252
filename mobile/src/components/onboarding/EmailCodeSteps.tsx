import type { ReactNode } from 'react';
import { SIGN_IN_CODE_LENGTH } from '../../domain/account/signInInput';
import type { EmailCodeForm } from '../../hooks/onboarding/useEmailCodeForm';
import { useSystemBack } from '../../hooks/ui/useSystemBack';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/onboarding/EmailCodeSteps.styles';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { StepIntro } from './StepIntro';

interface EmailCodeStepsProps {
  form: EmailCodeForm;
  /** Says why the address is needed. */
  emailMessage: string;
  /** Other ways to sign in, shown below the address. */
  children?: ReactNode;
}

/** It sits in the footer, where the keyboard cannot hide it. */
function RequestErrorNotice({ form }: { form: EmailCodeForm }) {
  return form.requestError ? <Notice tone="warning" message={form.requestError} /> : null;
}

function EmailStep({ form, emailMessage, children }: EmailCodeStepsProps) {
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <RequestErrorNotice form={form} />
          <Button
            label={t('onboarding.email.send')}
            onPress={form.sendCode}
            isLoading={form.isSending}
          />
        </>
      }
    >
      <StepIntro title={t('onboarding.email.title')} message={emailMessage} />
      <TextField
        label={t('onboarding.email.label')}
        placeholder={t('onboarding.email.placeholder')}
        value={form.email}
        error={form.fieldError}
        onChangeText={form.changeEmail}
        onSubmitEditing={form.sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      {children}
    </Screen>
  );
}

function CodeStep({ form }: { form: EmailCodeForm }) {
  const styles = useStyles();
  const { resendInSeconds: seconds } = form;
  useSystemBack(form.editEmail);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <RequestErrorNotice form={form} />
          <Button
            label={t('onboarding.code.verify')}
            onPress={form.verifyCode}
            isDisabled={form.code.length < SIGN_IN_CODE_LENGTH}
            isLoading={form.isVerifying}
          />
        </>
      }
    >
      <StepIntro
        title={t('onboarding.code.title')}
        message={t('onboarding.code.message', { email: form.email.trim() })}
      />
      <TextField
        label={t('onboarding.code.label')}
        placeholder={t('onboarding.code.placeholder')}
        value={form.code}
        error={form.fieldError}
        onChangeText={form.changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.codeInput}
        autoFocus
      />
      <Button
        label={
          seconds > 0 ? t('onboarding.code.resendIn', { seconds }) : t('onboarding.code.resend')
        }
        variant="plain"
        onPress={form.sendCode}
        isDisabled={seconds > 0}
        isLoading={form.isSending}
      />
    </Screen>
  );
}

export function EmailCodeSteps(props: EmailCodeStepsProps) {
  return props.form.isCodeSent ? <CodeStep form={props.form} /> : <EmailStep {...props} />;
}
