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
  sharesNwlrPart,
  sharesSeries,
} from './caseIdentifiers';
import {
  type CaseName,
  isInitialsOf,
  isProsecutor,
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
  if (name === null && identifiers.every(({ key, nwlrPart }) => !(key ?? nwlrPart))) return null;
  const year = identifiers[0]?.year ?? (Number(YEAR_PATTERN.exec(leadingText)?.[0]) || null);
  return { name, year, identifiers };
}

/** A report can appear in the year after the decision. */
export function isReportYear(year: number, decisionYear: number): boolean {
  return year === decisionYear || year === decisionYear + 1;
}

const isPartyWord = (directory: CaseDirectoryEntry[], word: string) =>
  directory.some(({ words }) => words.includes(word));

/** Drops the "alibi" of "Bello v State alibi", and keeps "State Security Service" whole. */
function removeTrailingWords(directory: CaseDirectoryEntry[], name: CaseName): CaseName {
  const [firstWord = '', ...otherWords] = name.secondParty;
  const hasTrailingWords =
    isProsecutor([firstWord]) && !otherWords.some((word) => isPartyWord(directory, word));
  return hasTrailingWords ? { ...name, secondParty: [firstWord] } : name;
}

type CaseMatch = { entries: CaseDirectoryEntry[]; gap?: ReferenceGap };

function matchIdentifiers(
  directory: CaseDirectoryEntry[],
  identifiers: CaseIdentifier[],
): CaseMatch {
  if (identifiers.length === 0) return { entries: [], gap: { kind: 'case' } };
  const entries = directory.filter((entry) => sharesIdentifier(entry.identifiers, identifiers));
  if (entries.length > 0) return { entries };
  const lacksPage = ({ key, nwlrPart }: CaseIdentifier) => key === null && nwlrPart !== undefined;
  const partEntries = directory.filter(
    (entry) =>
      sharesNwlrPart(entry.identifiers, identifiers) &&
      [...entry.identifiers, ...identifiers].some(lacksPage),
  );
  return { entries: partEntries, gap: { kind: partEntries.length > 0 ? 'casePage' : 'case' } };
}

function matchTypedCase(
  directory: CaseDirectoryEntry[],
  { name, year, identifiers }: TypedCase,
): CaseMatch {
  const identified = matchIdentifiers(directory, identifiers);
  if (name === null) return identified;
  const typedName = removeTrailingWords(directory, name);
  const named = directory.filter(
    (entry) => entry.name !== null && isSameCaseName(typedName, entry.name),
  );
  const confirmed = named.filter(
    (entry) => identified.entries.includes(entry) || sharesNwlrPart(entry.identifiers, identifiers),
  );
  if (confirmed.length > 0) return { entries: confirmed };
  if (!identified.gap) return { entries: identified.entries, gap: { kind: 'caseName' } };

  const entries = named.filter(
    (entry) =>
      !sharesSeries(entry.identifiers, identifiers) &&
      (year === null ||
        isReportYear(year, entry.listedCase.year) ||
        entry.identifiers.some((identifier) => identifier.year === year)),
  );
  return entries.length > 0 ? { entries } : { entries, gap: { kind: 'case' } };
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
  const { entries, gap } = matchTypedCase(directory, typedCase);

  // "Void v voidable" shares no word with a party, so its text matches are safe to show.
  const { firstParty = [], secondParty = [] } = typedCase.name ?? {};
  const namesParty = [...firstParty, ...secondParty].some((word) => isPartyWord(directory, word));
  return {
    answer: {
      targets: entries.map(({ listedCase }) => ({
        document: listedCase,
        section: null,
        pinpoint: null,
      })),
      isAmbiguous: entries.length > 1,
      gaps: gap ? [gap] : [],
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
  const match = typedCase && matchTypedCase(directory, typedCase);
  if (match && !match.gap) return match.entries.map(({ listedCase }) => listedCase);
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
