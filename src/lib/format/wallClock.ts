import { TZDate } from '@date-fns/tz/date';
import { format } from 'date-fns/format';

export const NIGERIA_TIME_ZONE = 'Africa/Lagos';

/** Converts YYYY-MM-DD to DD/MM/YYYY. */
export function formatWallClockDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** Returns the date in Nigeria as YYYY-MM-DD. */
export function getNigerianDate(epochMs: number): string {
  return format(new TZDate(epochMs, NIGERIA_TIME_ZONE), 'yyyy-MM-dd');
}
