import type { CaseCourt } from '@contracts/cases';

import type { ReferenceAnswer, ReferenceGap } from '@/lib/references/resolveTypedReference';
import type { SqlDatabase } from '@/services/types';

import {
  type CaseDirectoryEntry,
  getCaseDirectory,
  listCases,
  type ListedCase,
} from './caseDirectory';
import {
  type CaseIdentifier,
  findCaseIdentifiers,
  sharesIdentifier,
  sharesSeries,
} from './caseIdentifiers';
import {
  type CaseName,
  isInitialsOf,
  isSameCaseName,
  parseCaseName,
  parsePartyName,
  VERSUS_PATTERN,
} from './caseNames';

type TypedCase = { name: CaseName | null; year: number | null; identifiers: CaseIdentifier[] };

export type CaseFilter = {
  text: string;
  court: CaseCourt | null;
  year: number | null;
  subjectId: string | null;
};

const YEAR_PATTERN = /\b(?:19|20)\d\d\b/;
/** Ends the name: a year, or the "Suit No." before an appeal number. */
const NAME_END_PATTERN = /\b(?:19|20)\d\d\b|\b(?:suit|appeal) no\b|\(supra\)/i;

/** Returns null when `query` has neither the form "A v B" nor a citation or appeal number. */
function parseTypedCase(query: string): TypedCase | null {
  const text = query.replace(/\s+/g, ' ');
  const identifiers = findCaseIdentifiers(text);
  const leadingText = text.slice(0, identifiers[0]?.start);
  const name = parseCaseName(leadingText.split(NAME_END_PATTERN)[0] ?? '');
  if (name === null && identifiers.every(({ key }) => key === null)) return null;
  const year = identifiers[0]?.year ?? (Number(YEAR_PATTERN.exec(leadingText)?.[0]) || null);
  return { name, year, identifiers };
}

/** A report can appear in the year after the decision. */
export function isReportYear(year: number, decisionYear: number): boolean {
  return year === decisionYear || year === decisionYear + 1;
}

function matchTypedCase(directory: CaseDirectoryEntry[], { name, year, identifiers }: TypedCase) {
  const identified = directory.filter((entry) => sharesIdentifier(entry.identifiers, identifiers));
  if (name === null) return { entries: identified, hasOtherName: false };
  const named = directory.filter(
    (entry) => entry.name !== null && isSameCaseName(name, entry.name),
  );
  const confirmed = named.filter((entry) => identified.includes(entry));
  if (confirmed.length > 0) return { entries: confirmed, hasOtherName: false };
  if (identified.length > 0) return { entries: identified, hasOtherName: true };

  const entries = named.filter(
    (entry) =>
      !sharesSeries(entry.identifiers, identifiers) &&
      (year === null ||
        isReportYear(year, entry.listedCase.year) ||
        entry.identifiers.some((identifier) => identifier.year === year)),
  );
  return { entries, hasOtherName: false };
}

/**
 * Returns null when `query` does not name a case. `hidesCases` is true when a text search of
 * summaries and principles could offer a different case as the answer.
 */
export async function resolveTypedCase(
  library: SqlDatabase,
  query: string,
): Promise<{ answer: ReferenceAnswer; hidesCases: boolean } | null> {
  const typedCase = parseTypedCase(query);
  if (typedCase === null) return null;
  const directory = await getCaseDirectory(library);
  const { entries, hasOtherName } = matchTypedCase(directory, typedCase);
  const gaps: ReferenceGap[] = [];
  if (entries.length === 0) gaps.push({ kind: 'case' });
  if (hasOtherName) gaps.push({ kind: 'caseName' });

  // "Void v voidable" shares no word with a party, so its text matches are safe to show.
  const typedWords = typedCase.name && [
    ...typedCase.name.firstParty,
    ...typedCase.name.secondParty,
  ];
  const namesParty = directory.some(({ words }) =>
    words.some((word) => typedWords?.includes(word)),
  );
  return {
    answer: {
      targets: entries.map(({ listedCase }) => ({
        document: listedCase,
        section: null,
        pinpoint: null,
      })),
      isAmbiguous: entries.length > 1,
      gaps,
    },
    hidesCases: entries.length > 0 || typedCase.identifiers.length > 0 || namesParty,
  };
}

/** A list narrows while the user types, so each typed word is a prefix. */
function matchesWords({ name, words, listedCase }: CaseDirectoryEntry, typedWords: string[]) {
  const parties = name ? [name.firstParty, name.secondParty] : [];
  return typedWords.every(
    (typedWord) =>
      [...words, String(listedCase.year)].some((word) => word.startsWith(typedWord)) ||
      parties.some((party) => isInitialsOf(typedWord, party)),
  );
}

async function filterCasesByText(library: SqlDatabase, text: string): Promise<ListedCase[]> {
  if (text.trim() === '') return listCases(library);
  const directory = await getCaseDirectory(library);
  const typedCase = parseTypedCase(text);
  const exactEntries = typedCase ? matchTypedCase(directory, typedCase).entries : [];
  if (exactEntries.length > 0) return exactEntries.map(({ listedCase }) => listedCase);
  const typedWords = `${text} `.split(VERSUS_PATTERN).flatMap(parsePartyName);
  return directory
    .filter((entry) => matchesWords(entry, typedWords))
    .map(({ listedCase }) => listedCase);
}

/** Lists the cases that pass `filter`, newest first. */
export async function filterCases(
  library: SqlDatabase,
  { text, court, year, subjectId }: CaseFilter,
) {
  return (await filterCasesByText(library, text)).filter(
    (listedCase) =>
      (court === null || listedCase.court === court) &&
      (year === null || listedCase.year === year) &&
      (subjectId === null || listedCase.subjectIds.includes(subjectId)),
  );
}
