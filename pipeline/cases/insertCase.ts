import type {
  CaseDetails,
  CaseEntry,
  JudgmentAvailability,
  PrincipleEntry,
} from '@contracts/cases';

import { formatCaseLine, TREATMENT_LABELS } from '@/lib/cases/labels';

import type { BuildContext, NewSection } from '../build/buildContext';
import type { Topic } from './readCases';

export function getPrincipleId(entry: CaseEntry, { number }: PrincipleEntry): string {
  return `${entry.id}/p-${number}`;
}

function formatList(items: string[]): string {
  return items.length === 1
    ? items.join('')
    : items.map((item, index) => `${index + 1}.\t${item}`).join('\n');
}

function buildSections(entry: CaseEntry, topics: Topic[]): NewSection[] {
  const bodiesByLabel = {
    Facts: entry.facts,
    Issues: formatList(entry.issues.map(({ question }) => question)),
    Held: formatList(entry.issues.map(({ holding }) => holding)),
    Order: entry.order,
  };
  return [
    ...Object.entries(bodiesByLabel).map(([label, body]): NewSection => {
      const id = `${entry.id}/${label.toLowerCase()}`;
      return { id, kind: 'text', number: null, label, heading: '', division: '', body };
    }),
    ...entry.principles.map((principle): NewSection => ({
      id: getPrincipleId(entry, principle),
      kind: 'principle',
      number: null,
      label: `Principle ${principle.number}`,
      heading: topics.find(({ id }) => id === principle.topic)?.title ?? '',
      division: 'Principles of law',
      body: principle.text,
    })),
  ];
}

export function insertCase(
  { database, insertDocument }: BuildContext,
  entry: CaseEntry,
  topics: Topic[],
  availability: JudgmentAvailability,
): void {
  const { id, name, year, laterHistory, panel, leadJudge, dissentingJudges, outcome } = entry;
  // The subtitle carries the treatment, so that every list that names the case also warns.
  const subtitle = [laterHistory && TREATMENT_LABELS[laterHistory.treatment], formatCaseLine(entry)]
    .filter(Boolean)
    .join(' · ');
  insertDocument(
    {
      id,
      type: 'case',
      title: name,
      shortTitle: name,
      subtitle,
      year,
      jurisdiction: 'Federal',
      status: null,
    },
    buildSections(entry, topics),
  );

  const details: CaseDetails = {
    panel,
    leadJudge,
    dissentingJudges,
    outcome,
    publisher: entry.judgment.publisher,
  };
  database
    .prepare('INSERT INTO cases VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)')
    .run(
      id,
      entry.court,
      entry.date,
      entry.appealNumber,
      JSON.stringify(entry.citations),
      JSON.stringify(entry.subjects),
      laterHistory?.treatment ?? null,
      laterHistory?.caseId ?? null,
      laterHistory?.note ?? null,
      availability,
      JSON.stringify(details),
    );

  const insertPrinciple = database.prepare('INSERT INTO principles VALUES (?, ?, ?, ?, ?, ?, ?)');
  for (const principle of entry.principles) {
    const { topic, lines, formerLaw = null, isObiter = false } = principle;
    insertPrinciple.run(
      getPrincipleId(entry, principle),
      id,
      topic,
      ...lines,
      formerLaw,
      Number(isObiter),
    );
  }
}
