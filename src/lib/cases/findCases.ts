import type { ReferenceAnswer, ReferenceGap } from '@/lib/references/referenceAnswer';
import type { SqlDatabase } from '@/services/types';

import { type CaseDirectoryEntry, getCaseDirectory } from './caseDirectory';
import {
  APPEAL_NUMBER_SERIES,
  type CaseIdentifier,
  findCaseIdentifiers,
  hasLocation,
  sharesIdentifier,
  sharesNwlrPart,
  sharesSeries,
} from './caseIdentifiers';
import { type CaseName, isProsecutor, isSameCaseName, parseCaseName } from './caseNames';

type TypedCase = { name: CaseName | null; year: number | null; identifiers: CaseIdentifier[] };

const YEAR_PATTERN = /\b(?:19|20)\d\d\b/;
/** Ends the name: a year, or the "Suit No." before an appeal number. */
const NAME_END_PATTERN = /\b(?:19|20)\d\d\b|\b(?:suit|appeal) no\b|\(supra\)/i;

/** Returns null when `query` has neither the form "A v B" nor a citation or appeal number. */
export function parseTypedCase(query: string): TypedCase | null {
  const text = query.replace(/\s+/g, ' ');
  const identifiers = findCaseIdentifiers(text);
  const leadingText = text.slice(0, identifiers[0]?.start);
  const name = parseCaseName(leadingText.split(NAME_END_PATTERN)[0] ?? '');
  if (name === null && !identifiers.some(hasLocation)) return null;
  const trailingText = text.slice(identifiers.at(-1)?.end);
  const typedYear = YEAR_PATTERN.exec(`${leadingText} ${trailingText}`)?.[0];
  const year = identifiers[0]?.year ?? (typedYear ? Number(typedYear) : null);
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

function matchesYear({ listedCase, identifiers }: CaseDirectoryEntry, year: number | null) {
  return (
    year === null ||
    isReportYear(year, listedCase.year) ||
    identifiers.some((identifier) => identifier.year === year)
  );
}

/** One appeal number can cover a ruling and a judgment, so it confirms a case only with the year. */
function isCitationConfirmed(entry: CaseDirectoryEntry, { year, identifiers }: TypedCase): boolean {
  const reports = identifiers.filter(({ series }) => series !== APPEAL_NUMBER_SERIES);
  if (!reports.some(hasLocation)) return matchesYear(entry, year);
  return sharesIdentifier(entry.identifiers, reports) || sharesNwlrPart(entry.identifiers, reports);
}

export function matchTypedCase(directory: CaseDirectoryEntry[], typedCase: TypedCase): CaseMatch {
  const { name, year, identifiers } = typedCase;
  const identifierMatch = matchIdentifiers(directory, identifiers);
  if (name === null) return identifierMatch;
  const typedName = removeTrailingWords(directory, name);
  const namedEntries = directory.filter(
    (entry) => entry.name !== null && isSameCaseName(typedName, entry.name),
  );

  const identifiedEntries = namedEntries.filter(
    (entry) =>
      identifierMatch.entries.includes(entry) || sharesNwlrPart(entry.identifiers, identifiers),
  );
  const confirmedEntries = identifiedEntries.filter((entry) =>
    isCitationConfirmed(entry, typedCase),
  );
  if (confirmedEntries.length > 0) return { entries: confirmedEntries };
  if (identifiedEntries.length > 0)
    return { entries: identifiedEntries, gap: { kind: 'caseCitation' } };
  if (!identifierMatch.gap) return { entries: identifierMatch.entries, gap: { kind: 'caseName' } };

  const entries = namedEntries.filter(
    (entry) => !sharesSeries(entry.identifiers, identifiers) && matchesYear(entry, year),
  );
  if (entries.length === 0) return { entries, gap: { kind: 'case' } };
  return identifiers.some(hasLocation) ? { entries, gap: { kind: 'caseCitation' } } : { entries };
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
