import { t } from '../../locales/i18n';
import type { Ads } from './ads';

const PROMOTIONS = ['mistakes', 'categories', 'reports'] as const;

/** The app's own ads, which promote Pro. They need no network and track nothing. */
export function createHouseAds(random: () => number): Ads {
  return {
    loadInterstitial() {
      const promotion = PROMOTIONS[Math.floor(random() * PROMOTIONS.length)] ?? PROMOTIONS[0];
      return Promise.resolve({
        sponsor: t('ads.sponsor'),
        headline: t(`ads.promotions.${promotion}.headline`),
        body: t(`ads.promotions.${promotion}.body`),
      });
    },
  };
}
