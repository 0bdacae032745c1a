import type { LibraryDocument } from '@contracts/library';

import type { ViewportOptions } from '@/hooks/reader/useListViewport';
import type { ReaderAnchor } from '@/lib/reader/readerAnchor';
import { getRowKey, type ReaderRow } from '@/lib/reader/readerRows';

import { AnchoredList } from './AnchoredList';
import { ReaderRowView } from './ReaderRowView';

type Props = Omit<ViewportOptions<ReaderRow>, 'openingOffsetRatio'> & {
  document: LibraryDocument;
  anchor: ReaderAnchor;
};

export function ReaderList({ document, anchor, ...viewportOptions }: Props) {
  const pinpointKey = anchor.isPinpoint ? getRowKey(anchor) : null;
  return (
    <AnchoredList
      {...viewportOptions}
      openingOffsetRatio={anchor.offsetRatio ?? 0}
      renderRow={(row) => (
        <ReaderRowView document={document} row={row} isPinpoint={row.key === pinpointKey} />
      )}
    />
  );
}
