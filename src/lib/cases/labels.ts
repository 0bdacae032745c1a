import type { CaseCourt, CaseOutcome, LaterTreatment } from '@contracts/cases';

import { COURT_TYPE_LABELS } from '@/lib/library/labels';

export const OUTCOME_LABELS: Record<CaseOutcome, string> = {
  allowed: 'Appeal allowed',
  allowed_in_part: 'Appeal allowed in part',
  dismissed: 'Appeal dismissed',
  struck_out: 'Struck out',
  application_granted: 'Application granted',
  application_refused: 'Application refused',
  claim_upheld: 'Claim upheld',
  claim_dismissed: 'Claim dismissed',
  questions_answered: 'Questions answered',
};

export const TREATMENT_LABELS: Record<LaterTreatment, string> = {
  reversed: 'Reversed on appeal',
  overruled: 'Overruled',
};

type CaseIdentity = {
  court: CaseCourt;
  year: number;
  appealNumber: string | null;
  citations: string[];
};

/** "Supreme Court · 1986 · (1986) 5 NWLR (Pt. 45) 828". */
export function formatCaseLine({ court, year, appealNumber, citations }: CaseIdentity): string {
  const report = citations.find((citation) => citation.includes('NWLR')) ?? citations[0];
  return [COURT_TYPE_LABELS[court], year, report ?? appealNumber].filter(Boolean).join(' · ');
}
