/**
 *   GET /content/version -> 200 contentVersionSchema, for the highest published edition
 *                           503 `no_edition` when none is published
 *   GET {url}            -> 200 library.db compressed with gzip, or 206 for a `Range` request
 *
 * The archive is sent as `application/gzip` with no `Content-Encoding`, so it arrives as stored.
 */
import { z } from 'zod';

import { libraryManifestSchema } from './library';

export const contentVersionSchema = libraryManifestSchema.extend({
  /** The archive's length in bytes. It equals `archiveBytes`. */
  size: z.int().positive(),
  /** A path to append to the backend's address: `/content/editions/2/library.db.gz`. */
  url: z.string().startsWith('/'),
});
export type ContentVersion = z.infer<typeof contentVersionSchema>;
