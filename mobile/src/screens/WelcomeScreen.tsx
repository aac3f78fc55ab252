import { View } from 'react-native';
import { Benefit } from '../components/onboarding/Benefit';
import { SocialSignInButtons } from '../components/social/SocialSignInButtons';
import { AppText } from '../components/ui/AppText';
import { BrandMark } from '../components/ui/BrandMark';
import { Button } from '../components/ui/Button';
import { LegalLinks } from '../components/ui/LegalLinks';
import { Screen } from '../components/ui/Screen';
import { useIsShort } from '../hooks/useIsShort';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../styles/layout';
import { useStyles } from '../styles/onboarding/Welcome.styles';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <Screen variant="hero">
      <View style={styles.pitch}>
        <BrandMark height={isShort ? 48 : 120} />
        <View style={styles.headline}>
          <AppText variant="overline" color="accent">
            {t('onboarding.welcome.brand')}
          </AppText>
          <AppText role="heading" variant={isShort ? 'title' : 'display'}>
            {t('onboarding.welcome.headline')}
          </AppText>
        </View>
        <View style={layout.stack}>
          <Benefit icon="book-outline" text={t('onboarding.welcome.study')} />
          <Benefit icon="mic-outline" text={t('onboarding.welcome.explain')} />
          <Benefit icon="checkmark-done-outline" text={t('onboarding.welcome.see')} />
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('onboarding.welcome.email')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <SocialSignInButtons />
        <LegalLinks />
      </View>
    </Screen>
  );
}
