import type { CaseCourt, LaterTreatment } from '@contracts/cases';
import type { LibraryDocument } from '@contracts/library';

import { DOCUMENT_COLUMNS } from '@/lib/library/documents';
import { cacheByContentVersion } from '@/lib/library/cacheByContentVersion';

import { type CaseIdentifier, findCaseIdentifiers } from './caseIdentifiers';
import { type CaseName, parseCaseName, parsePartyName } from './caseNames';

/** What a list shows of a case. */
export type ListedCase = LibraryDocument & {
  year: number;
  court: CaseCourt;
  appealNumber: string | null;
  citations: string[];
  subjectIds: string[];
  laterTreatment: LaterTreatment | null;
};
export type CaseRow = Omit<ListedCase, 'citations' | 'subjectIds'> & {
  citations: string;
  subjectIds: string;
};

/** The lookup keys of a case. `name` is null for a title without two sides: "Re Adadevoh". */
export type CaseKeys = { name: CaseName | null; words: string[]; identifiers: CaseIdentifier[] };

/** Selects a `CaseRow` from `cases` joined with `documents`. */
export const CASE_COLUMNS = `${DOCUMENT_COLUMNS}, cases.court, cases.appeal_number AS appealNumber,
  cases.citations, cases.subject_ids AS subjectIds, cases.later_treatment AS laterTreatment`;

export function parseCaseRow<Row extends CaseRow>(row: Row) {
  const { citations, subjectIds, ...columns } = row;
  return {
    ...columns,
    citations: JSON.parse(citations) as string[],
    subjectIds: JSON.parse(subjectIds) as string[],
  };
}

export function buildCaseKeys(
  title: string,
  { appealNumber, citations }: Pick<ListedCase, 'appealNumber' | 'citations'>,
): CaseKeys {
  const name = parseCaseName(title);
  return {
    name,
    words: name ? [...name.firstParty, ...name.secondParty] : parsePartyName(title),
    identifiers: findCaseIdentifiers([appealNumber, ...citations].join('; ')),
  };
}

export type CaseDirectoryEntry = CaseKeys & { listedCase: ListedCase };

const NEWEST_FIRST_ORDER = 'ORDER BY documents.year DESC, documents.sort_key, documents.id';

/** Lists every case, newest first. */
export const listCases = cacheByContentVersion(async (library): Promise<ListedCase[]> => {
  const rows = await library.getAll<CaseRow>(
    `SELECT ${CASE_COLUMNS} FROM cases JOIN documents ON documents.id = cases.document_id
     ${NEWEST_FIRST_ORDER}`,
  );
  return rows.map(parseCaseRow);
});

/** Reads the keys that the pipeline stored, because parsing every name at run time is slow. */
export const getCaseDirectory = cacheByContentVersion(async (library) => {
  const rows = await library.getAll<CaseRow & { keys: string }>(
    `SELECT ${CASE_COLUMNS}, keys FROM cases
     CROSS JOIN documents ON documents.id = cases.document_id
     CROSS JOIN search_directory_keys USING (document_id)
     ${NEWEST_FIRST_ORDER}`,
  );
  return rows.map(({ keys, ...row }): CaseDirectoryEntry =>
    Object.assign(JSON.parse(keys), { listedCase: parseCaseRow(row) }),
  );
});
