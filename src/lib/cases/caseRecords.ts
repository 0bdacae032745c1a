import type { CaseDetails, JudgmentAvailability, LaterTreatment } from '@contracts/cases';

import type { SqlDatabase } from '@/services/types';

import { CASE_COLUMNS, type CaseRow, type ListedCase, parseCaseRow } from './caseDirectory';

type RecordColumns = {
  date: string | null;
  laterCaseId: string | null;
  laterNote: string | null;
  judgmentAvailability: JudgmentAvailability;
};
export type CaseRecord = ListedCase & RecordColumns & CaseDetails;

/** What limits the authority of a case or principle. `isObiter` is an SQLite boolean. */
export type Standing = {
  laterTreatment: LaterTreatment | null;
  formerLaw?: string | null;
  isObiter?: number | null;
};

export async function getCase(library: SqlDatabase, caseId: string): Promise<CaseRecord | null> {
  const row = await library.getFirst<CaseRow & RecordColumns & { details: string }>(
    `SELECT ${CASE_COLUMNS}, decision_date AS date, later_case_id AS laterCaseId,
       later_note AS laterNote, judgment_availability AS judgmentAvailability, details
     FROM cases JOIN documents ON documents.id = cases.document_id WHERE document_id = ?`,
    [caseId],
  );
  if (row === null) return null;
  const { details, ...columns } = row;
  return { ...parseCaseRow(columns), ...(JSON.parse(details) as CaseDetails) };
}

/** Returns the standing of the case, and of its section `sectionId` if that is a principle. */
export function getStanding(library: SqlDatabase, caseId: string, sectionId: string | null) {
  return library.getFirst<Standing>(
    `SELECT later_treatment AS laterTreatment, former_law AS formerLaw, is_obiter AS isObiter
     FROM cases LEFT JOIN principles ON principles.section_id = ? WHERE cases.document_id = ?`,
    [sectionId, caseId],
  );
}
