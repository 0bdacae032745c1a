import type { Jurisdiction } from '@contracts/jurisdictions';
import type { LibraryDocument, Section } from '@contracts/library';

import type { ReferenceAnswer } from '@/lib/references/referenceAnswer';

import type { ResultType } from './indexLayout';
import type { MatchRange } from './matchRanges';

export type SearchFilters = {
  type: ResultType | null;
  jurisdiction: Jurisdiction | null;
  fromYear: number | null;
  toYear: number | null;
};

export const NO_FILTERS: SearchFilters = {
  type: null,
  jurisdiction: null,
  fromYear: null,
  toYear: null,
};

export type SearchRequest = {
  query: string;
  isExactPhrase: boolean;
  filters: SearchFilters;
  homeState: Jurisdiction | null;
};

export type HighlightedText = { text: string; ranges: MatchRange[] };

export type SearchResult = {
  /** Unique within one build of the library. */
  entryId: number;
  type: ResultType;
  document: Pick<LibraryDocument, 'id' | 'title' | 'shortTitle' | 'subtitle' | 'year' | 'status'>;
  /** Null when only the document's title matched. */
  section: Pick<Section, 'id' | 'number' | 'label' | 'heading'> | null;
  snippet: HighlightedText;
  /** The guide's keyword that holds words of the query which the heading and the snippet lack. */
  keyword: HighlightedText | null;
  /** True when the query is in the title, the heading or a keyword, and not only in the text. */
  isTitleMatch: boolean;
};

export type ResultGroup = { type: ResultType; totalCount: number; results: SearchResult[] };

export type SearchResponse = {
  reference: ReferenceAnswer | null;
  groups: ResultGroup[];
  /** With `findMatchRanges`, this marks what the search matched. */
  highlightQuery: string;
};
