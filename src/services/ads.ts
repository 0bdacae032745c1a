export type AdPlacement = 'home' | 'study';
export type Ad = { headline: string; message: string; route: '/premium' | '/assistant' };

export type AdService = {
  loadAd(placement: AdPlacement): Promise<Ad | null>;
};
