/** The output of `npm run content:build`, which Metro packs into the app. */
export const BUNDLED_LIBRARY_ASSET_ID: number = require('../../../build/library/library.db');
export const BUNDLED_LIBRARY_MANIFEST: unknown = require('../../../build/library/library.json');
