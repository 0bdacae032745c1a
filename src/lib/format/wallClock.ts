import { millisecondsInHour } from 'date-fns/constants';

export const NIGERIA_TIME_ZONE = 'Africa/Lagos';

/** Nigeria has no daylight saving time. */
const NIGERIA_UTC_OFFSET_MS = millisecondsInHour;

/** Converts YYYY-MM-DD to DD/MM/YYYY. */
export function formatWallClockDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** Returns the date in Nigeria as YYYY-MM-DD. */
export function getNigerianDate(epochMs: number): string {
  return new Date(epochMs + NIGERIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the time in Nigeria as HH:mm. */
export function getNigerianTime(epochMs: number): string {
  return new Date(epochMs + NIGERIA_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the epoch milliseconds of YYYY-MM-DD and HH:mm in Nigeria. */
export function parseNigerianDateTime(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`) - NIGERIA_UTC_OFFSET_MS;
}
