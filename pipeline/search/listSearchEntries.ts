import type { CaseCourt } from '@contracts/cases';
import type { InstrumentKind, LibraryDocument, Section } from '@contracts/library';
import type { Database } from 'better-sqlite3';

import { DOCUMENT_COLUMNS, SECTION_COLUMNS } from '@/lib/library/documents';
import type { ResultType } from '@/lib/search/indexLayout';

import { countCitations, listTermsBySection } from './citingTexts';

/** One possible search result. */
export type SearchEntry = {
  type: ResultType;
  document: LibraryDocument;
  /** Null when the entry stands for the whole document. */
  sectionRowId: number | null;
  weightPercent: number;
  title: string;
  /** A phrase never matches across two passages. */
  passages: string[];
  /** The names of the enclosing document, so that "evidence act confession" finds a section. */
  context: string;
  /** An instrument's short names, or the keywords of a provision's guide: "dying declaration". */
  keywords: string[];
  /** The dictionary terms whose definition cites this provision before any other. */
  terms: string[];
};

type DocumentRow = LibraryDocument & {
  kind: InstrumentKind | null;
  aliases: string | null;
  court: CaseCourt | null;
};
type StoredSection = Section & { rowId: number; keywords: string | null };
type SectionRow = StoredSection & { citationCount: number; terms: string[] };

const WEIGHT_PERCENT = {
  constitution: 175,
  commonlyCited: 140,
  supremeCourt: 115,
  standard: 100,
  repealed: 45,
};
const ANCILLARY_WEIGHT_RATIO = 0.75;
const DEFINITION_WEIGHT_RATIO = 1.2;
const TITLE_ENTRY_WEIGHT_RATIO = 1.2;
const MAXIMUM_CITATION_WEIGHT_RATIO = 2;
const SATURATING_CITATION_COUNT = 30;

const isAbbreviation = (alias: string) => /^[A-Z]{3,}$/.test(alias);

function calculateDocumentWeight(document: DocumentRow, aliases: string[]): number {
  if (document.status === 'repealed') return WEIGHT_PERCENT.repealed;
  if (document.kind === 'constitution') return WEIGHT_PERCENT.constitution;
  if (document.court === 'supreme') return WEIGHT_PERCENT.supremeCourt;
  // The catalogue gives short names to the instruments that lawyers cite most.
  return aliases.length > 0 ? WEIGHT_PERCENT.commonlyCited : WEIGHT_PERCENT.standard;
}

function getSectionWeightRatio({ kind, heading }: Section): number {
  if (['preamble', 'schedule', 'subsidiary'].includes(kind)) return ANCILLARY_WEIGHT_RATIO;
  return /^(definition|meaning) of\b|\bdefined$/i.test(heading) ? DEFINITION_WEIGHT_RATIO : 1;
}

/** Among provisions with similar headings, the one that courts and notes cite comes first. */
function calculateCitationWeightRatio({ kind, citationCount }: SectionRow): number {
  if (kind !== 'provision') return 1;
  const saturation = Math.min(1, Math.log1p(citationCount) / Math.log1p(SATURATING_CITATION_COUNT));
  return 1 + (MAXIMUM_CITATION_WEIGHT_RATIO - 1) * saturation;
}

function listDocumentEntries(document: DocumentRow, sections: SectionRow[]): SearchEntry[] {
  const aliases = JSON.parse(document.aliases ?? '[]') as string[];
  const weightPercent = calculateDocumentWeight(document, aliases);
  const otherNames = [...aliases, String(document.year ?? '')];
  const context = [document.title, ...otherNames].join(' ');

  // A case summary or a definition is one result, however many of its sections match.
  const isSingleResult = document.type === 'case' || document.type === 'term';
  const isSeparate = (section: Section) => !isSingleResult || section.kind === 'principle';

  const documentEntry: SearchEntry = {
    type: document.type,
    document,
    sectionRowId: null,
    weightPercent: Math.round(weightPercent * TITLE_ENTRY_WEIGHT_RATIO),
    title: [document.title, ...aliases.slice(0, 1).filter(isAbbreviation)].join(' '),
    passages: isSingleResult
      ? [
          document.type === 'case' ? document.subtitle : '',
          ...sections.filter((section) => !isSeparate(section)).map((section) => section.body),
        ]
      : otherNames,
    context: '',
    keywords: aliases,
    terms: [],
  };

  const sectionEntries = sections.filter(isSeparate).map((section): SearchEntry => {
    return {
      type: section.kind === 'principle' ? 'principle' : document.type,
      document,
      sectionRowId: section.rowId,
      weightPercent: Math.round(
        weightPercent * getSectionWeightRatio(section) * calculateCitationWeightRatio(section),
      ),
      title: section.kind === 'schedule' ? `${section.label} ${section.heading}` : section.heading,
      passages: [section.body],
      context,
      keywords: section.keywords?.split('\n') ?? [],
      terms: section.terms,
    };
  });
  return [documentEntry, ...sectionEntries];
}

/** Lists an entry for every document and section in `database`, newest documents first. */
export function listSearchEntries(database: Database): SearchEntry[] {
  const documents = database
    .prepare<[], DocumentRow>(
      `SELECT ${DOCUMENT_COLUMNS}, instruments.kind, instruments.aliases, cases.court
       FROM documents LEFT JOIN instruments ON instruments.document_id = documents.id
       LEFT JOIN cases ON cases.document_id = documents.id
       ORDER BY documents.year DESC, documents.sort_key, documents.id`,
    )
    .all();
  const selectSections = database.prepare<[string], StoredSection>(
    `SELECT row_id AS rowId, ${SECTION_COLUMNS}, guides.keywords
     FROM sections LEFT JOIN guides ON guides.section_id = sections.id
     WHERE document_id = ? ORDER BY position`,
  );
  const citationCounts = countCitations(database);
  const termsBySectionId = listTermsBySection(database);
  return documents.flatMap((document) => {
    const sections = selectSections.all(document.id).map((section) => ({
      ...section,
      citationCount: citationCounts.get(section.id) ?? 0,
      terms: termsBySectionId.get(section.id) ?? [],
    }));
    return listDocumentEntries(document, sections);
  });
}
