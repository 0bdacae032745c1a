import type { Section } from '@contracts/library';

import { Notice } from '@/components/ui/Notice';
import { useInstrumentQuery } from '@/hooks/reader/useReaderQueries';
import { listProvisionWarnings } from '@/lib/reader/provisionWarnings';

type Props = { section: Section };

/** Shows the known faults of the copy that name `section`. */
export function ProvisionWarnings({ section }: Props) {
  const copy = useInstrumentQuery(section.documentId).data?.copy;
  const warnings = listProvisionWarnings(copy?.warnings ?? [], section);
  if (warnings.length === 0) return null;
  return <Notice isPinned icon="warning-outline" message={warnings.join(' ')} />;
}
