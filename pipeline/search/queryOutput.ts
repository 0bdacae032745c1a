import type { Jurisdiction } from '@contracts/jurisdictions';
import type { LegalStatus } from '@contracts/library';

import type { ResultType } from '@/lib/search/indexLayout';
import type { SqlDatabase } from '@/services/types';

export type QueryResult = {
  type: ResultType;
  documentTitle: string;
  year: number | null;
  status: LegalStatus | null;
  sectionNumber: string | null;
  heading: string;
  text: string;
};

/** `notices` holds what the screen says above the results, such as "Section 999 not found". */
export type QueryOutput = { results: QueryResult[]; notices?: string[] };

export type QueryOptions = { isExactPhrase: boolean; homeState: Jurisdiction | null };

/** One mode of `content:query`. */
export type QueryMode = (
  library: SqlDatabase,
  query: string,
  options: QueryOptions,
) => Promise<QueryOutput>;
