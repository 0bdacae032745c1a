import { formatWallClockDate, getNigerianDate, getNigerianTime } from '@/lib/format/wallClock';

import type { DiaryEntry } from './entry';
import { OUTCOME_LABELS } from './labels';

export function joinDetails(details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "09:00 · High Court, Ikeja · ID/2041/2026" */
export function describeSitting({ startEpochMs, court, suitNumber }: DiaryEntry): string {
  return joinDetails([getNigerianTime(startEpochMs), court, suitNumber]);
}

function describeDisposition({ disposition, nextStartEpochMs }: DiaryEntry): string {
  if (nextStartEpochMs === null) {
    if (disposition === 'ended') return 'Matter ended';
    return disposition === 'sineDie' ? 'Adjourned sine die' : 'No next date';
  }
  const nextDate = formatWallClockDate(getNigerianDate(nextStartEpochMs));
  if (disposition === 'adjourned') return `Adjourned to ${nextDate}`;
  return `${disposition === 'sineDie' ? 'Adjourned sine die, then fixed' : 'Relisted'} for ${nextDate}`;
}

/** "Part-heard · Adjourned to 02/02/2027". Returns '' when no outcome is recorded. */
export function describeOutcome(entry: DiaryEntry): string {
  if (entry.disposition === null) return '';
  return joinDetails([entry.outcome && OUTCOME_LABELS[entry.outcome], describeDisposition(entry)]);
}
