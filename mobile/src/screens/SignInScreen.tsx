import { EmailCodeSteps } from '../components/onboarding/EmailCodeSteps';
import { SocialSignInButtons } from '../components/social/SocialSignInButtons';
import type { PendingLink } from '../domain/social/pendingLink';
import { useEmailCodeForm } from '../hooks/onboarding/useEmailCodeForm';
import { useFinishSignIn } from '../hooks/onboarding/useFinishSignIn';
import { useApp } from '../hooks/useApp';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';

function EmailSignIn() {
  const { device, publicApi, services } = useApp();
  const finishSignIn = useFinishSignIn();
  const expiredUser = device.getState().signedInUser;
  const form = useEmailCodeForm(expiredUser?.email ?? '', async (email, code) => {
    const timezone = services.clock.getTimeZone();
    await finishSignIn((await publicApi.verifyCode({ body: { email, code, timezone } })).data);
  });
  return (
    <EmailCodeSteps form={form} emailMessage={t('onboarding.email.message')}>
      {/* A user whose token has expired does not pass Welcome, which offers the providers. */}
      {expiredUser && <SocialSignInButtons />}
    </EmailCodeSteps>
  );
}

function LinkConfirmation({ link }: { link: PendingLink }) {
  const { publicApi } = useApp();
  const finishSignIn = useFinishSignIn();
  const form = useEmailCodeForm(link.email, async (email, code) => {
    const body = { ...link.request, confirmation: { email, code } };
    await finishSignIn((await publicApi.verifyIdToken({ body })).data);
  });
  const message = t('onboarding.social.confirm', { provider: link.providerName });
  return <EmailCodeSteps form={form} emailMessage={message} />;
}

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  return route.params ? <LinkConfirmation link={route.params.link} /> : <EmailSignIn />;
}
