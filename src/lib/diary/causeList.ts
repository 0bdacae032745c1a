import { escapeHtml } from '@/lib/format/escapeHtml';
import { formatCount } from '@/lib/format/numbers';
import { getNigerianTime } from '@/lib/format/wallClock';

import { formatFullDate, formatWeek } from './dates';
import { describeOutcome } from './describeEntry';
import type { DiaryEntry } from './entry';
import { PURPOSE_LABELS } from './labels';
import { type DayGroup, groupByDay } from './listRows';

const MARGIN_POINTS = 42;

const COLUMNS: { heading: string; widthPercent: number; getText(entry: DiaryEntry): string }[] = [
  { heading: 'Time', widthPercent: 8, getText: (entry) => getNigerianTime(entry.startEpochMs) },
  { heading: 'Matter', widthPercent: 26, getText: (entry) => entry.caseTitle },
  { heading: 'Suit number', widthPercent: 20, getText: (entry) => entry.suitNumber },
  { heading: 'Court', widthPercent: 18, getText: (entry) => entry.court },
  {
    heading: 'For',
    widthPercent: 13,
    getText: ({ purpose }) => (purpose ? PURPOSE_LABELS[purpose] : ''),
  },
  { heading: 'Outcome', widthPercent: 15, getText: describeOutcome },
];

const STYLE = `
  body { margin: 0 1pt; font: 9.5pt/1.35 'Noto Serif', 'Times New Roman', serif; }
  h1 { margin: 0; font-size: 16pt; text-align: center; letter-spacing: 1pt; }
  h2 { margin: 16pt 0 4pt; font-size: 11pt; break-after: avoid; }
  p { margin: 2pt 0 0; text-align: center; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; border: 0.5pt solid; text-align: left; vertical-align: top; overflow-wrap: anywhere; }`;

function writeDay({ date, entries }: DayGroup): string {
  const headings = COLUMNS.map(
    ({ heading, widthPercent }) => `<th style="width: ${widthPercent}%">${heading}</th>`,
  );
  const rows = entries.map(
    (entry) =>
      `<tr>${COLUMNS.map(({ getText }) => `<td>${escapeHtml(getText(entry))}</td>`).join('')}</tr>`,
  );
  return `<h2>${formatFullDate(date)}</h2>
    <table><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

/** Omits `notes` and `outcomeNotes`, because the PDF is shared with other people. */
export function buildCauseListPdf(weekStart: string, entries: DiaryEntry[]) {
  const week = formatWeek(weekStart);
  return {
    fileName: `Cause list ${week}.pdf`,
    marginPoints: MARGIN_POINTS,
    html: `<!doctype html><html lang="en-NG">
      <head><meta charset="utf-8"><title>Cause list, ${week}</title><style>${STYLE}</style></head>
      <body><h1>CAUSE LIST</h1><p>${week} · ${formatCount(entries.length, 'court date')}</p>
      ${groupByDay(entries).map(writeDay).join('')}</body></html>`,
  };
}
