import type { LegalStatus } from '@contracts/library';

import { Badge } from '@/components/ui/Badge';
import { STATUS_LABELS } from '@/lib/library/labels';

export const STATUS_TONES = {
  amended: 'warning',
  repealed: 'error',
  unverified: 'neutral',
} as const;

type Props = { status: LegalStatus | null };

export function StatusBadge({ status }: Props) {
  return status && <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
