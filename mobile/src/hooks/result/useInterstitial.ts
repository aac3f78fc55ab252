import { useEffect, useState } from 'react';
import type { InterstitialAd } from '../../services/ads/ads';
import { logWarning } from '../../services/logging';
import { useServices } from '../useApp';

const LOAD_TIMEOUT_MS = 1500;

type InterstitialState = 'loading' | 'finished' | InterstitialAd;

/** Loads at most one ad for the screen, once `isDue` is true. A slow or failed load is skipped. */
export function useInterstitial(isDue: boolean) {
  const { ads } = useServices();
  const [state, setState] = useState<InterstitialState>('loading');
  const isLoading = isDue && state === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    const settle = (outcome: InterstitialState) =>
      setState((current) => (current === 'loading' ? outcome : current));
    const timeout = setTimeout(() => settle('finished'), LOAD_TIMEOUT_MS);
    ads.loadInterstitial().then(settle, (error: unknown) => {
      logWarning('Loading the ad failed.', error);
      settle('finished');
    });
    return () => clearTimeout(timeout);
  }, [ads, isLoading]);

  return {
    isLoading,
    ad: isDue && typeof state === 'object' ? state : null,
    closeAd: () => setState('finished'),
  };
}
