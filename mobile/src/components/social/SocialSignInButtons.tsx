import { useSocialSignIn } from '../../hooks/social/useSocialSignIn';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const ICON_BY_ISSUER: Partial<Record<string, IconName>> = {
  'https://appleid.apple.com': 'logo-apple',
  'https://accounts.google.com': 'logo-google',
};

/** One button for each provider that the server has configured for this platform. */
export function SocialSignInButtons() {
  const { providers, signIn, error, runningProviderId } = useSocialSignIn();
  return (
    <>
      {error ? <Notice tone="warning" message={error} /> : null}
      {providers.map((provider) => (
        <Button
          key={provider.id}
          label={t('onboarding.social.continue', { provider: provider.name })}
          icon={ICON_BY_ISSUER[provider.issuer]}
          variant="outline"
          isLoading={provider.id === runningProviderId}
          onPress={() => signIn(provider)}
        />
      ))}
    </>
  );
}
