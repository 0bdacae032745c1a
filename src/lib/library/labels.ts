import type { CourtType, Jurisdiction } from '@contracts/jurisdictions';
import type { LegalStatus } from '@contracts/library';

export const STATUS_LABELS: Record<LegalStatus, string> = {
  amended: 'Amended',
  repealed: 'Repealed',
  unverified: 'Unverified',
};

export const COURT_TYPE_LABELS: Record<CourtType, string> = {
  supreme: 'Supreme Court',
  appeal: 'Court of Appeal',
  federal_high: 'Federal High Court',
  high: 'High Court',
  magistrate: 'Magistrates’ Court',
  sharia_appeal: 'Sharia Court of Appeal',
  customary_appeal: 'Customary Court of Appeal',
  other: 'Other rules',
};

export function formatJurisdiction(jurisdiction: Jurisdiction): string {
  return jurisdiction === 'Federal' || jurisdiction === 'FCT'
    ? jurisdiction
    : `${jurisdiction} State`;
}
