import { useNavigation } from '@react-navigation/native';
import { isAxiosError } from 'axios';
import { useState } from 'react';
import { Platform } from 'react-native';
import { t } from '../../locales/i18n';
import { getErrorCode } from '../../services/api/apiError';
import type { IdentityProvider } from '../../services/api/generated';
import { requestIdToken } from '../../services/social/openIdConnect';
import { describeSignInError } from '../onboarding/useEmailCodeForm';
import { useFinishSignIn } from '../onboarding/useFinishSignIn';
import { useApp, useServerConfig } from '../useApp';
import { useAsyncAction } from '../useAsyncAction';

function describeError(error: unknown): string {
  if (isAxiosError(error)) return describeSignInError(error);
  return t('onboarding.social.failed');
}

function getTokenEmail(error: unknown): string {
  return (isAxiosError<{ email?: string | null }>(error) && error.response?.data.email) || '';
}

export function useSocialSignIn() {
  const { publicApi, services } = useApp();
  const navigation = useNavigation();
  const finishSignIn = useFinishSignIn();
  const [activeProviderId, setActiveProviderId] = useState<string | null>(null);
  const providers = (useServerConfig()?.identityProviders ?? []).filter(
    ({ platform }) => platform === null || platform === Platform.OS,
  );

  const signingIn = useAsyncAction(async (provider: IdentityProvider) => {
    setActiveProviderId(provider.id);
    const nonce = services.createId();
    const idToken = await requestIdToken(provider, nonce);
    if (idToken === null) return;
    const timezone = services.clock.getTimeZone();
    const request = { providerId: provider.id, idToken, nonce, timezone };
    try {
      await finishSignIn((await publicApi.verifyIdToken({ body: request })).data);
    } catch (error) {
      if (getErrorCode(error) !== 'email_code_required') throw error;
      const link = { request, providerName: provider.name, email: getTokenEmail(error) };
      navigation.navigate('SignIn', { link });
    }
  }, describeError);

  return {
    providers,
    signIn: signingIn.run,
    error: signingIn.error,
    runningProviderId: signingIn.isRunning ? activeProviderId : null,
  };
}
