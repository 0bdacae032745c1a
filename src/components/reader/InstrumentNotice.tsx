import { useState } from 'react';

import type { LibraryDocument } from '@contracts/library';

import { STATUS_TONES } from '@/components/library/StatusBadge';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useInstrumentQuery } from '@/hooks/reader/useReaderQueries';
import { listCopyWarnings, summarizeStatus } from '@/lib/reader/instrumentStatus';

import { InstrumentDetails } from './InstrumentDetails';

type Props = { document: LibraryDocument };

export function InstrumentNotice({ document }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const copy = useInstrumentQuery(document.id).data?.copy ?? null;
  const statusTone = STATUS_TONES[document.status ?? 'unverified'];
  const hasWarnings = listCopyWarnings(copy).length > 0;
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Notice
        isPinned
        tone={statusTone === 'neutral' && hasWarnings ? 'warning' : statusTone}
        message={summarizeStatus(document.status, copy)}
        action={{ label: 'Details', onPress: () => setIsOpen(true) }}
      />
      <Sheet title="Status and source" isOpen={isOpen} onClose={closeSheet}>
        <InstrumentDetails document={document} onNavigate={closeSheet} />
      </Sheet>
    </>
  );
}
