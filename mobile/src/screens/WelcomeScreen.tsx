import { useWindowDimensions, View } from 'react-native';
import { Benefit } from '../components/onboarding/Benefit';
import { LegalLinks } from '../components/settings/LegalLinks';
import { SocialSignInButtons } from '../components/social/SocialSignInButtons';
import { AppText } from '../components/ui/AppText';
import { BrandMark } from '../components/ui/BrandMark';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../styles/layout';
import { useStyles } from '../styles/onboarding/Welcome.styles';

/** Below this window height, the pitch shrinks so that the buttons stay in view. */
const COMPACT_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <Screen variant="hero">
      <View style={styles.pitch}>
        <BrandMark height={isCompact ? 48 : 120} />
        <View style={styles.headline}>
          <AppText variant="overline" color="accent">
            {t('onboarding.welcome.brand')}
          </AppText>
          <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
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
