import type { LibraryDocument } from '@contracts/library';
import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { buildReaderHref } from '@/lib/library/readerLocation';

import { StatusBadge } from './StatusBadge';

type Props = RowEdges & { document: LibraryDocument };

export function InstrumentRow({ document, isFirst, isLast }: Props) {
  return (
    <ListRow
      title={document.title}
      subtitle={document.subtitle}
      badge={
        <>
          <StatusBadge status={document.status} />
          {document.sectionCount === 0 && <Badge label="Text not held" tone="neutral" />}
        </>
      }
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => router.push(buildReaderHref({ documentId: document.id }))}
    />
  );
}
