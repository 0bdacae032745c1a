import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { LibraryDocument } from '@contracts/library';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLibrary } from '@/context/LibraryContext';
import type { ContentsEntry } from '@/lib/reader/contents';
import { findSectionAnchor, type ReaderAnchor } from '@/lib/reader/readerAnchor';
import type { ReaderRow } from '@/lib/reader/readerRows';

import { ContentsSheet } from './ContentsSheet';

/** Names the current division, after the section itself once its heading has scrolled away. */
function formatSubtitle(
  document: LibraryDocument,
  row: ReaderRow | undefined,
  pinpoint: string,
): string {
  if (row === undefined || row.type === 'title') return document.subtitle;
  const label = row.section.label + pinpoint;
  const [outermostDivision] = row.section.division.split('\n');
  if (!outermostDivision) return label;
  return row.type === 'heading' ? outermostDivision : `${label} · ${outermostDivision}`;
}

type Props = {
  document: LibraryDocument;
  currentRow: ReaderRow | undefined;
  /** The requested subsection, while it is the current row. */
  pinpoint: string;
  onOpenFind: () => void;
  onJump: (anchor: ReaderAnchor) => void;
};

export function ReaderHeader({ document, currentRow, pinpoint, onOpenFind, onJump }: Props) {
  const library = useLibrary();
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const { mutate: jumpToEntry } = useMutation({
    mutationFn: (entry: ContentsEntry) =>
      findSectionAnchor(library, {
        documentId: document.id,
        sectionId: entry.id,
        pinpoint: entry.pinpoint,
      }),
    onSuccess(anchor) {
      setIsContentsOpen(false);
      onJump(anchor);
    },
  });

  return (
    <StackHeader
      title={document.shortTitle}
      subtitle={formatSubtitle(document, currentRow, pinpoint)}
    >
      <IconButton icon="search-outline" label="Find" onPress={onOpenFind} />
      {document.sectionCount > 1 && (
        <IconButton icon="list-outline" label="Contents" onPress={() => setIsContentsOpen(true)} />
      )}
      <ContentsSheet
        isOpen={isContentsOpen}
        onClose={() => setIsContentsOpen(false)}
        document={document}
        currentPosition={currentRow?.position ?? 0}
        onSelect={jumpToEntry}
      />
    </StackHeader>
  );
}
