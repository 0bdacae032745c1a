import type { PhoneOptions } from '../support/openPhone';

export type Layout = Pick<PhoneOptions, 'viewport' | 'settings'> & {
  /** The phone's own font size setting, which multiplies the app's text size setting. */
  systemFontScale?: number;
};

/** Variants with the same `layout` are captured from one run of the scene. */
export type Variant = { name: string; layout: Layout; colorScheme: 'light' | 'dark' };

const REGULAR_LAYOUT: Layout = { viewport: { width: 390, height: 844 } };
const NARROW_LAYOUT: Layout = { viewport: { width: 320, height: 640 } };
const LARGE_TEXT_LAYOUT: Layout = {
  ...NARROW_LAYOUT,
  settings: { fontScale: 1.6 },
  systemFontScale: 1.6,
};

export const VARIANTS: Variant[] = [
  { name: 'light', layout: REGULAR_LAYOUT, colorScheme: 'light' },
  { name: 'dark', layout: REGULAR_LAYOUT, colorScheme: 'dark' },
  { name: 'narrow', layout: NARROW_LAYOUT, colorScheme: 'light' },
  { name: 'large-text', layout: LARGE_TEXT_LAYOUT, colorScheme: 'dark' },
];
