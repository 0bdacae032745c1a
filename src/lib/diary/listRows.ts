import { formatWallClockDate, getNigerianDate } from '@/lib/format/wallClock';
import { containsAllWords } from '@/lib/search/containsAllWords';

import { getDayRange } from './dates';
import { type DiaryEntry, isAwaitingDate } from './entry';
import { OUTCOME_LABELS, PURPOSE_LABELS } from './labels';

export type ListFilter = 'upcoming' | 'past' | 'awaitingDate';
export type DayGroup = { date: string; entries: DiaryEntry[] };
export type DiaryRow =
  { type: 'day'; key: string; date: string } | { type: 'entry'; key: string; entry: DiaryEntry };

/** Keeps the order of the days and of the entries within each. */
export function groupByDay(entries: DiaryEntry[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const entry of entries) {
    const date = getNigerianDate(entry.startEpochMs);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.date === date) lastGroup.entries.push(entry);
    else groups.push({ date, entries: [entry] });
  }
  return groups;
}

function matchesSearch(entry: DiaryEntry, searchText: string): boolean {
  const { caseTitle, suitNumber, court, notes, outcomeNotes, purpose, outcome } = entry;
  const labels = [purpose ? PURPOSE_LABELS[purpose] : '', outcome ? OUTCOME_LABELS[outcome] : ''];
  const date = formatWallClockDate(getNigerianDate(entry.startEpochMs));
  return containsAllWords(
    [caseTitle, suitNumber, court, notes, outcomeNotes, date, ...labels],
    // "Bello v. Harbour" and "Bello vs Harbour" both find "Bello v Harbour".
    searchText.replace(/\bvs?\b|[.,"“”]/gi, ' '),
  );
}

type ListOptions = { filter: ListFilter; searchText: string; currentDate: string };

function selectGroups(entries: DiaryEntry[], { filter, searchText, currentDate }: ListOptions) {
  const dayStartEpochMs = getDayRange(currentDate).startEpochMs;
  const isPast = (entry: DiaryEntry) => entry.startEpochMs < dayStartEpochMs;
  const groupUpcoming = (list: DiaryEntry[]) => groupByDay(list.filter((entry) => !isPast(entry)));
  const groupPast = (list: DiaryEntry[]) => groupByDay(list.filter(isPast)).reverse();

  if (searchText.trim() !== '') {
    const matches = entries.filter((entry) => matchesSearch(entry, searchText));
    return [...groupUpcoming(matches), ...groupPast(matches)];
  }
  if (filter === 'awaitingDate') return groupByDay(entries.filter(isAwaitingDate)).reverse();
  return filter === 'past' ? groupPast(entries) : groupUpcoming(entries);
}

export function buildEntryRow(entry: DiaryEntry): DiaryRow {
  return { type: 'entry', key: entry.id, entry };
}

export function buildDayRows({ date, entries }: DayGroup): DiaryRow[] {
  return [{ type: 'day', key: date, date }, ...entries.map(buildEntryRow)];
}

/** `entries` are in chronological order. A search covers all of them, whatever the filter. */
export function buildListRows(entries: DiaryEntry[], options: ListOptions): DiaryRow[] {
  return selectGroups(entries, options).flatMap(buildDayRows);
}
