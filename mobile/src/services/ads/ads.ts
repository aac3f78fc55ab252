export interface InterstitialAd {
  sponsor: string;
  headline: string;
  body: string;
}

export interface Ads {
  loadInterstitial(): Promise<InterstitialAd>;
}
