import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { useClockValue } from '../../hooks/useClockValue';
import { useIsStoreAvailable } from '../../hooks/useIsStoreAvailable';
import { t } from '../../locales/i18n';
import type { InterstitialAd } from '../../services/ads/ads';
import { useStyles } from '../../styles/result/Interstitial.styles';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

const MIN_DISPLAY_SECONDS = 3;

export function Interstitial({ ad, onClose }: { ad: InterstitialAd; onClose: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useServices();
  const isStoreAvailable = useIsStoreAvailable();
  const [shownAtMs] = useState(() => clock.now());
  const seconds = useClockValue(
    (nowMs) => Math.max(MIN_DISPLAY_SECONDS - Math.floor(Math.abs(nowMs - shownAtMs) / 1000), 0),
    200,
  );

  function openPaywall(): void {
    onClose();
    navigation.navigate('Paywall');
  }

  return (
    <Screen
      variant="hero"
      header={<ScreenHeader leaveAction="none" title={t('ads.label')} />}
      footer={
        <>
          {isStoreAvailable && (
            <Button label={t('ads.seePlans')} variant="outline" onPress={openPaywall} />
          )}
          <Button
            label={seconds > 0 ? t('ads.continueIn', { seconds }) : t('ads.continue')}
            isDisabled={seconds > 0}
            onPress={onClose}
          />
        </>
      }
    >
      <View style={styles.ad}>
        <BrandMark height={72} />
        <AppText variant="overline" color="accent" style={styles.sponsor}>
          {ad.sponsor}
        </AppText>
        <AppText role="heading" variant="display">
          {ad.headline}
        </AppText>
        <AppText color="textSecondary">{ad.body}</AppText>
      </View>
    </Screen>
  );
}
