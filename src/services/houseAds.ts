import type { Ad, AdPlacement, AdService } from './ads';

const ADS: Record<AdPlacement, Ad> = {
  home: {
    headline: 'Ask in your own words',
    message: 'The Premium assistant finds the governing provision, even with no signal.',
    route: '/assistant',
  },
  study: {
    headline: 'Study without adverts',
    message: 'Premium removes them and adds the offline assistant.',
    route: '/premium',
  },
};

/** Coram's own bundled ads. They need no network and track nothing. */
export const houseAds: AdService = {
  loadAd: async (placement) => ADS[placement],
};
