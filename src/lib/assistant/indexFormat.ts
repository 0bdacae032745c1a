import type { Jurisdiction } from '@contracts/jurisdictions';

/** A posting's impact is its saturated BM25F term frequency, from 1 to this value. */
export const MAXIMUM_IMPACT = 31;
/** `assistant_priors` holds one byte for each `sections.row_id`, from 0 to this value. */
export const MAXIMUM_PRIOR = 255;

/** The term under which a provision's number is indexed, apart from the numbers in its text. */
export const buildNumberTerm = (number: string) => `§${number.toLowerCase()}`;

/** The first and last `sections.row_id` of a document. */
export type RowRange = [number, number];

/** The JSON in `assistant_phrases.meaning`. */
export type PhraseMeaning = {
  /** The terms that the law uses for the phrase. */
  synonyms?: string[];
  /** The instruments or cases that the phrase names. */
  instrumentRanges?: RowRange[];
  /** Tells the user that the library lacks the instrument or subject that the phrase names. */
  notice?: string;
  state?: Jurisdiction;
  stateRanges?: RowRange[];
  isForeign?: true;
  /** The phrase belongs to law, to law and everyday speech, or to another field such as sport. */
  field?: 'law' | 'ambiguous' | 'other';
};

/**
 * `postings` alternates ascending row ids with their impacts. Each is stored as the gap from the
 * previous row id, seven bits a byte, followed by one byte of impact.
 */
export function encodePostings(postings: number[]): Uint8Array {
  const bytes: number[] = [];
  let previousRowId = 0;
  for (let index = 0; index < postings.length; index += 2) {
    const rowId = postings[index] ?? 0;
    let gap = rowId - previousRowId;
    for (; gap >= 0x80; gap >>>= 7) bytes.push((gap & 0x7f) | 0x80);
    bytes.push(gap, postings[index + 1] ?? 0);
    previousRowId = rowId;
  }
  return Uint8Array.from(bytes);
}

export function decodePostings(
  bytes: Uint8Array,
  onPosting: (rowId: number, impact: number) => void,
): void {
  let rowId = 0;
  for (let offset = 0; offset < bytes.length;) {
    let byte = 0x80;
    for (let shift = 0; byte >= 0x80; shift += 7) {
      byte = bytes[offset++] ?? 0;
      rowId += (byte & 0x7f) << shift;
    }
    onPosting(rowId, bytes[offset++] ?? 0);
  }
}
