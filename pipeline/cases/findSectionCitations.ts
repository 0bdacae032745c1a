import type { Database } from 'better-sqlite3';

import { resolveNamedInstrument } from '@/lib/references/crossReferences';
import { findReferences, type TextReference } from '@/lib/references/findReferences';
import {
  buildDirectoryEntry,
  type DirectoryEntry,
  INSTRUMENT_ROWS_SQL,
  type InstrumentRow,
} from '@/lib/references/instrumentDirectory';
import { parseInstrumentName } from '@/lib/references/instrumentName';
import { isRules, LAST_REVISION_YEAR } from '@/lib/references/matchInstruments';
import { listPrintedNumbers, locatePinpoint } from '@/lib/references/provisionLookup';
import { extractWords } from '@/lib/search/words';

import { findSharedRun } from './checkPrinciple';
import { buildCitingPassage, type CitingPassage, type Judgment } from './citingPassage';

type Candidate = {
  passage: CitingPassage;
  caseYear: number;
  /** The words give the year of an instrument whose numbering no revision has changed. */
  isNumberingCertain: boolean;
  /** The judgment goes on to quote the words that the section has in our copy. */
  isQuoted: boolean;
};

const INSTRUMENT_WORD_PATTERN = /Act|Constitution|Rules|Code|Law\b|Decree|CFRN|CAMA|ACJA/;
const QUOTATION_WORD_COUNT = 12;
const QUOTATION_SEARCH_LENGTH = 700;
const QUOTATION_PARAGRAPH_COUNT = 4;
/** After a name, these words point to a State's or another country's law of the same title. */
const OTHER_LEGISLATURE_PATTERN =
  /^.{0,70}\b(?:Laws? of (?!(?:the )?Fed)|of [A-Z]\w+ State|England|English|United Kingdom|Ghana|Northern|Western|Eastern)/;

function createInstrumentResolver(database: Database) {
  const directory = database
    .prepare<[], InstrumentRow>(INSTRUMENT_ROWS_SQL)
    .all()
    .map(buildDirectoryEntry);
  const instrumentsByKey = new Map<string, DirectoryEntry | null>();
  return (name: string, year: number): DirectoryEntry | null => {
    const key = `${year} ${name}`;
    if (!instrumentsByKey.has(key))
      instrumentsByKey.set(key, resolveNamedInstrument(directory, name, { type: 'case', year }));
    return instrumentsByKey.get(key) ?? null;
  };
}

function createSectionResolver(database: Database) {
  const selectSections = database.prepare<[string, string], { id: string; body: string }>(
    'SELECT id, body FROM sections WHERE document_id = ? AND number IN (SELECT value FROM json_each(?))',
  );
  return (instrument: DirectoryEntry, reference: TextReference) => {
    if (reference.number === null || reference.unit !== (isRules(instrument) ? 'rule' : 'section'))
      return null;
    const [section, ...duplicates] = selectSections.all(
      instrument.document.id,
      JSON.stringify(listPrintedNumbers(reference)),
    );
    // A subsection that our copy lacks suggests another edition or a misprint.
    return section &&
      duplicates.length === 0 &&
      locatePinpoint(section.body, reference.pinpoint) !== null
      ? section
      : null;
  };
}

function isPlausibleTarget(
  { document, kind }: DirectoryEntry,
  name: string,
  followingText: string,
  caseYear: number,
) {
  if ((document.year ?? 0) > caseYear) return false;
  if (kind !== 'act' && kind !== 'decree') return true;
  // Each State has a Criminal or Penal Code of its own.
  const isStateCode =
    /\bCode\b/.test(name) &&
    !/\bAct\b|\bLFN\b|Federation/.test(followingText.slice(0, name.length + 60));
  return !isStateCode && !OTHER_LEGISLATURE_PATTERN.test(followingText);
}

function listCandidates(database: Database, judgments: Judgment[]): Candidate[] {
  const resolveInstrument = createInstrumentResolver(database);
  const resolveSection = createSectionResolver(database);

  return judgments.flatMap(({ entry, paragraphs }) =>
    paragraphs.flatMap((paragraph, paragraphIndex) => {
      const [, , text] = paragraph;
      if (!INSTRUMENT_WORD_PATTERN.test(text)) return [];
      return findReferences(text).flatMap((reference): Candidate[] => {
        if (reference.scope.kind !== 'named') return [];
        const { name } = reference.scope;
        const instrument = resolveInstrument(name, entry.year);
        const followingText = text.slice(reference.end);
        if (!instrument || !isPlausibleTarget(instrument, name, followingText, entry.year))
          return [];
        const section = resolveSection(instrument, reference);
        if (section === null) return [];

        const nextTexts = paragraphs
          .slice(paragraphIndex + 1, paragraphIndex + QUOTATION_PARAGRAPH_COUNT)
          .map((next) => next[2]);
        const quotation = [followingText, ...nextTexts].join(' ').slice(0, QUOTATION_SEARCH_LENGTH);
        const namedYear = parseInstrumentName(name).year;
        // The Laws of the Federation 2004 renumbered many of the Acts that they reprint.
        const isUnrevised =
          instrument.kind === 'constitution' ||
          (instrument.document.year ?? 0) > LAST_REVISION_YEAR;
        return [
          {
            passage: buildCitingPassage(
              entry,
              paragraph,
              { start: reference.start, end: reference.end + name.length },
              section.id,
            ),
            caseYear: entry.year,
            isNumberingCertain:
              isUnrevised && namedYear !== null && instrument.years.includes(namedYear),
            isQuoted:
              findSharedRun(
                extractWords(quotation),
                extractWords(section.body),
                QUOTATION_WORD_COUNT,
              ) !== null,
          },
        ];
      });
    }),
  );
}

/**
 * Returns every passage that certainly cites a held provision. Where the words leave the numbering
 * in doubt, a judgment of the same or an earlier year must quote our text under that number.
 */
export function findSectionCitations(database: Database, judgments: Judgment[]): CitingPassage[] {
  const candidates = listCandidates(database, judgments);
  const firstQuotedYears = new Map<string, number>();
  for (const { passage, caseYear } of candidates.filter(({ isQuoted }) => isQuoted)) {
    firstQuotedYears.set(
      passage.targetId,
      Math.min(caseYear, firstQuotedYears.get(passage.targetId) ?? caseYear),
    );
  }
  return candidates
    .filter(
      ({ passage, caseYear, isNumberingCertain }) =>
        isNumberingCertain || caseYear >= (firstQuotedYears.get(passage.targetId) ?? Infinity),
    )
    .map(({ passage }) => passage);
}
