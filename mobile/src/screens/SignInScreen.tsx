import { EmailCodeSteps } from '../components/onboarding/EmailCodeSteps';
import { useEmailCodeForm } from '../hooks/onboarding/useEmailCodeForm';
import { useApp } from '../hooks/useApp';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { completeSignIn } from '../store/authActions';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const app = useApp();
  const expiredUser = app.device.getState().signedInUser;
  const form = useEmailCodeForm(expiredUser?.email ?? '', async (email, code) => {
    const timezone = app.services.clock.getTimeZone();
    const { data } = await app.publicApi.verifyCode({ body: { email, code, timezone } });
    await completeSignIn(app, data);
    // Any other sign-in replaces the whole navigator.
    if (data.user.id === expiredUser?.id) navigation.goBack();
  });
  return <EmailCodeSteps form={form} emailMessage={t('onboarding.email.message')} />;
}
