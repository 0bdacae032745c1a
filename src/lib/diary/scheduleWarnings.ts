import { getNigerianDate, getNigerianTime } from '@/lib/format/wallClock';

import { formatDate, isWeekend } from './dates';
import type { DiaryEntry } from './entry';
import { CLASH_WINDOW_MS } from './readEntries';

const MAXIMUM_NAMED_ENTRY_COUNT = 3;

function describeEntries(entries: DiaryEntry[]): string {
  const names = entries
    .slice(0, MAXIMUM_NAMED_ENTRY_COUNT)
    .map(
      (entry) => `${entry.caseTitle} at ${getNigerianTime(entry.startEpochMs)} (${entry.court})`,
    );
  if (entries.length > names.length) names.push(`and ${entries.length - names.length} more`);
  return names.join('; ');
}

/** `otherEntries` are the other entries of the same day. No warning prevents saving. */
export function listScheduleWarnings(
  startEpochMs: number,
  otherEntries: DiaryEntry[],
  nowEpochMs: number,
): string[] {
  const date = getNigerianDate(startEpochMs);
  const openEntries = otherEntries.filter(({ disposition }) => disposition === null);
  const isClashing = (entry: DiaryEntry) =>
    Math.abs(entry.startEpochMs - startEpochMs) < CLASH_WINDOW_MS;
  const clashingEntries = openEntries.filter(isClashing);
  const separateEntries = openEntries.filter((entry) => !isClashing(entry));

  const warnings = [];
  if (isWeekend(date))
    warnings.push(`That is a ${formatDate(date, 'EEEE')}, when courts do not usually sit.`);
  if (clashingEntries.length > 0)
    warnings.push(`Clashes with ${describeEntries(clashingEntries)}.`);
  if (separateEntries.length > 0)
    warnings.push(`Also that day: ${describeEntries(separateEntries)}.`);
  if (startEpochMs <= nowEpochMs) warnings.push('That is in the past, so it gets no reminder.');
  return warnings;
}
