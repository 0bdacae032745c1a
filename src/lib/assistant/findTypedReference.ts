import type { Jurisdiction } from '@contracts/jurisdictions';

import { parseTypedReference } from '@/lib/references/parseTypedReference';
import { resolveTypedReference } from '@/lib/references/resolveTypedReference';
import type { SqlDatabase } from '@/services/types';

const OPENING_WORDS_PATTERN =
  /^(please\s+)?(what(['’]s| does| do| is in| is| are)?|explain|summari[sz]e|show( me)?|read|quote|tell me about|(according to|under|in|by))\s+(the (provisions?|effect|meaning|content) of\s+)?/i;
const CLOSING_WORDS_PATTERN =
  /(\s+(says?|provides?|states?|means?|(all )?about|covers?|requires?|deals? with)\b.*|[,:]\s+(what|can|is|are|who|when|how|does|must)\b.*|[?.!\s]+)$/i;

/** Resolves a question such as "What does section 36 of the Constitution say?". */
export async function findTypedReference(
  library: SqlDatabase,
  question: string,
  homeState: Jurisdiction | null,
) {
  const text = question.replace(OPENING_WORDS_PATTERN, '').replace(CLOSING_WORDS_PATTERN, '');
  const reference = parseTypedReference(text);
  if (reference === null || reference.provisions.length === 0) return null;
  const answer = await resolveTypedReference(library, text, homeState);
  // A bare number that resolves to nothing is part of an ordinary question.
  return reference.isBareNumber && !answer?.targets.length ? null : answer;
}
