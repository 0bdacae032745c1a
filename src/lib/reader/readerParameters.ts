import { z } from 'zod';

import type { ReaderLocation } from '@/lib/library/readerLocation';
import { MAXIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';

/** A malformed `sectionId` becomes one that cannot exist, so the Reader reports it as missing. */
const parametersSchema = z.object({
  documentId: z.string().catch(''),
  sectionId: z.string().optional().catch('/'),
  pinpoint: z
    .string()
    .regex(/^(\([0-9A-Za-z]{1,8}\)){1,8}$/)
    .optional()
    .catch(undefined),
  highlight: z
    .string()
    .max(MAXIMUM_QUERY_LENGTH + 1)
    .optional()
    .catch(undefined),
  mode: z.literal('phrase').optional().catch(undefined),
});

/** The inverse of `buildReaderHref`. Route parameters can come from any deep link. */
export function parseReaderParameters(parameters: unknown): ReaderLocation {
  const { mode, ...location } = parametersSchema.parse(parameters);
  return { ...location, isExactPhrase: mode === 'phrase' };
}
