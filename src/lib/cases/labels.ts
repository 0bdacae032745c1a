import type {
  CaseCourt,
  CaseOutcome,
  JudgmentAvailability,
  LaterTreatment,
} from '@contracts/cases';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { COURT_TYPE_LABELS } from '@/lib/library/labels';

import type { Standing } from './caseRecords';
import type { CitationRelation } from './citator';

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
  doubted: 'Check later history',
};

export function getTreatmentTone(treatment: LaterTreatment): 'error' | 'warning' {
  return treatment === 'doubted' ? 'warning' : 'error';
}

export function describeTreatment(treatment: LaterTreatment): string {
  return treatment === 'doubted'
    ? 'Check later history before you rely on this case.'
    : `${TREATMENT_LABELS[treatment]}. Check before you rely on it.`;
}

type CaseIdentity = {
  court: CaseCourt;
  year: number;
  appealNumber: string | null;
  citations: string[];
};

/** "Supreme Court · (1986) 5 NWLR (Pt. 45) 828". */
export function formatCaseLine({ court, year, appealNumber, citations }: CaseIdentity): string {
  const report = citations.find((citation) => citation.includes('NWLR')) ?? citations[0];
  const isYearShown = report?.startsWith(`(${year})`);
  return [COURT_TYPE_LABELS[court], !isYearShown && year, report ?? appealNumber]
    .filter(Boolean)
    .join(' · ');
}

/** "5 December 1986", or the year alone when the source gives no date. */
export function formatDecisionDate({ date, year }: { date: string | null; year: number }): string {
  return date === null ? String(year) : format(parseISO(date), 'd MMMM yyyy');
}

/** Lists the limits on an authority, the most severe first. */
export function listStandingLabels({ laterTreatment, formerLaw, isObiter }: Standing) {
  const labels: { label: string; tone: 'error' | 'warning' | 'neutral' }[] = [];
  if (laterTreatment)
    labels.push({
      label: TREATMENT_LABELS[laterTreatment],
      tone: getTreatmentTone(laterTreatment),
    });
  if (formerLaw) labels.push({ label: `Rests on former law: ${formerLaw}`, tone: 'warning' });
  if (isObiter) labels.push({ label: 'Obiter', tone: 'neutral' });
  return labels;
}

export function describeMissingJudgment(availability: JudgmentAvailability): string {
  return availability === 'withheld'
    ? 'The full judgment is left out because it identifies a child or a victim of a sexual offence.'
    : 'This edition of the library does not include the full judgment.';
}

export const RELATION_LABELS: Record<CitationRelation, string> = {
  cites: 'Cites',
  citedBy: 'Cited by',
  citesSection: 'Cases that cite this section',
};
