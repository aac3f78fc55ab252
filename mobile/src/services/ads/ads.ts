export interface InterstitialAd {
  sponsor: string;
  headline: string;
  body: string;
}

export interface Ads {
  /** Rejects when no ad is available. */
  loadInterstitial(): Promise<InterstitialAd>;
}
