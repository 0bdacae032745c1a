import type { PhoneOptions } from '../support/openPhone';

export type Variant = PhoneOptions & {
  /** The phone's own font size setting, which multiplies the app's text size setting. */
  systemFontScale?: number;
};

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

export const VARIANTS: Record<string, Variant> = {
  light: { viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
  dark: { viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
  narrow: { viewport: NARROW_VIEWPORT, colorScheme: 'light' },
  'large-text': {
    viewport: NARROW_VIEWPORT,
    colorScheme: 'dark',
    settings: { fontScale: 1.6 },
    systemFontScale: 1.6,
  },
};
