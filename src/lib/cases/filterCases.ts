import type { CaseCourt } from '@contracts/cases';

import type { ReferenceGap } from '@/lib/references/referenceAnswer';
import type { SqlDatabase } from '@/services/types';

import {
  type CaseDirectoryEntry,
  getCaseDirectory,
  listCases,
  type ListedCase,
} from './caseDirectory';
import { isInitialsOf, parsePartyName, VERSUS_PATTERN } from './caseNames';
import { matchTypedCase, parseTypedCase } from './findCases';

export type CaseFilter = {
  text: string;
  court: CaseCourt | null;
  year: number | null;
  subjectId: string | null;
};

/** `gap` is set when the text is a case name or citation that `cases` do not match exactly. */
export type FilteredCases = { cases: ListedCase[]; gap?: ReferenceGap };

/** A list narrows while the user types, so each typed word is a prefix. */
function matchesWords({ name, words, listedCase }: CaseDirectoryEntry, typedWords: string[]) {
  const parties = name ? [name.firstParty, name.secondParty] : [];
  return typedWords.every(
    (typedWord) =>
      [...words, String(listedCase.year)].some((word) => word.startsWith(typedWord)) ||
      parties.some((party) => isInitialsOf(typedWord, party)),
  );
}

async function filterCasesByText(library: SqlDatabase, text: string): Promise<FilteredCases> {
  if (text.trim() === '') return { cases: await listCases(library) };
  const directory = await getCaseDirectory(library);
  const typedCase = parseTypedCase(text);
  const match = typedCase && matchTypedCase(directory, typedCase);
  const typedWords = `${text} `.split(VERSUS_PATTERN).flatMap(parsePartyName);
  const entries = match?.entries.length
    ? match.entries
    : directory.filter((entry) => matchesWords(entry, typedWords));
  return { cases: entries.map(({ listedCase }) => listedCase), gap: match?.gap };
}

/** Lists the cases that pass the filter, newest first. */
export async function filterCases(
  library: SqlDatabase,
  { text, court, year, subjectId }: CaseFilter,
): Promise<FilteredCases> {
  const { cases, gap } = await filterCasesByText(library, text);
  return {
    cases: cases.filter(
      (listedCase) =>
        (court === null || listedCase.court === court) &&
        (year === null || listedCase.year === year) &&
        (subjectId === null || listedCase.subjectIds.includes(subjectId)),
    ),
    gap,
  };
}
