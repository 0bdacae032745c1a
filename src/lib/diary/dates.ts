import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { parseNigerianDateTime } from '@/lib/format/wallClock';

// Every `date` in this module is a calendar date, YYYY-MM-DD.

const SATURDAY_ISO_DAY = 6;

/** `endEpochMs` is exclusive. */
export type TimeRange = { startEpochMs: number; endEpochMs: number };

export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function formatFullDate(date: string): string {
  return formatDate(date, 'EEEE, d MMMM yyyy');
}

export function shiftDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function shiftMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function isWeekend(date: string): boolean {
  return getISODay(parseISO(date)) >= SATURDAY_ISO_DAY;
}

export function getWeekStart(date: string): string {
  return shiftDays(date, 1 - getISODay(parseISO(date)));
}

/** At the weekend, returns the Monday that follows. */
export function getWorkingWeekStart(date: string): string {
  return getWeekStart(isWeekend(date) ? shiftDays(date, 2) : date);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getDayRange(firstDate: string, dayCount = 1): TimeRange {
  return {
    startEpochMs: parseNigerianDateTime(firstDate, '00:00'),
    endEpochMs: parseNigerianDateTime(shiftDays(firstDate, dayCount), '00:00'),
  };
}

export function getMonthRange(date: string): TimeRange {
  return getDayRange(getMonthStart(date), getDaysInMonth(parseISO(date)));
}

/** Returns the weeks of the month of `date`, Monday first. A day of another month is null. */
export function buildMonthGrid(date: string): (string | null)[][] {
  const monthStart = getMonthStart(date);
  const nextMonthStart = shiftMonths(monthStart, 1);
  const weeks = [];
  let weekStart = getWeekStart(monthStart);
  while (weekStart < nextMonthStart) {
    const days = Array.from({ length: daysInWeek }, (_, index) => shiftDays(weekStart, index));
    weeks.push(days.map((day) => (getMonthStart(day) === monthStart ? day : null)));
    weekStart = shiftDays(weekStart, daysInWeek);
  }
  return weeks;
}

/** "Tuesday, 12 January", with the year when it is not the current one. */
export function formatDayHeading(date: string, currentDate: string): string {
  if (date === currentDate) return `Today, ${formatDate(date, 'd MMMM')}`;
  if (date === shiftDays(currentDate, 1)) return `Tomorrow, ${formatDate(date, 'd MMMM')}`;
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return isCurrentYear ? formatDate(date, 'EEEE, d MMMM') : formatFullDate(date);
}

export function formatWeek(weekStart: string): string {
  const weekEnd = shiftDays(weekStart, daysInWeek - 1);
  const isOneMonth = getMonthStart(weekStart) === getMonthStart(weekEnd);
  return `${formatDate(weekStart, isOneMonth ? 'd' : 'd MMMM')} to ${formatDate(weekEnd, 'd MMMM yyyy')}`;
}
