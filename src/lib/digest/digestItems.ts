import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { SqlDatabase } from '@/services/types';

/** Days take the slots in turn. An item has one slot, so it cannot repeat within a leap year. */
export const DIGEST_SLOT_COUNT = 367;
const FIRST_CYCLE_START = parseISO('2000-01-01');

export type DigestItem = {
  kind: 'principle' | 'provision' | 'term';
  documentId: string;
  sectionId: string | null;
  pinpoint: string | null;
  text: string;
  /** "Madukolu v Nkemdilim · 1962". */
  source: string;
};

const calculateModulo = (value: number, divisor: number) => ((value % divisor) + divisor) % divisor;

/** Returns YYYY-MM-DD in the phone's time zone, as Home's header does. */
export function getLocalDate(epochMs: number): string {
  return format(epochMs, 'yyyy-MM-dd');
}

/** Returns null only for a library without digest items. */
export async function getDigestItem(
  library: SqlDatabase,
  date: string,
): Promise<DigestItem | null> {
  const dayIndex = differenceInCalendarDays(parseISO(date), FIRST_CYCLE_START);
  const slot = calculateModulo(dayIndex, DIGEST_SLOT_COUNT);
  const items = await library.getAll<DigestItem>(
    `SELECT kind, document_id AS documentId, section_id AS sectionId, pinpoint, text, source
     FROM digest_items WHERE slot = ? ORDER BY position`,
    [slot],
  );
  // Adding the slot varies the kind from day to day. Adding the cycle varies it from year to year.
  return (
    items[calculateModulo(slot + Math.floor(dayIndex / DIGEST_SLOT_COUNT), items.length)] ?? null
  );
}

/** Lists the items of `lastDate` and of the seven days before it, newest first. */
export async function listRecentDigestItems(library: SqlDatabase, lastDate: string) {
  const dates = Array.from({ length: 1 + daysInWeek }, (_, dayCount) =>
    getLocalDate(addDays(parseISO(lastDate), -dayCount).getTime()),
  );
  const items = await Promise.all(dates.map((date) => getDigestItem(library, date)));
  return dates.flatMap((date, index) => {
    const item = items[index];
    return item ? [{ date, item }] : [];
  });
}
