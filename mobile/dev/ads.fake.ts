import type { Ads } from '../src/services/ads/ads';

export interface FakeAds extends Ads {
  script: { failsToLoad: boolean };
  loadCount: number;
}

export function createFakeAds(): FakeAds {
  const ads: FakeAds = {
    script: { failsToLoad: false },
    loadCount: 0,
    loadInterstitial() {
      ads.loadCount += 1;
      if (ads.script.failsToLoad) return Promise.reject(new Error('script.failsToLoad is true.'));
      return Promise.resolve({
        sponsor: 'Test ad',
        headline: 'Your ad could go here.',
        body: 'Free learners see one of these before each result. Pro learners see none.',
      });
    },
  };
  return ads;
}
