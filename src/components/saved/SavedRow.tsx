import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StandingBadgeList } from '@/components/cases/StandingBadges';
import { StatusBadge } from '@/components/library/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { formatElapsedTime } from '@/lib/format/formatElapsedTime';
import { buildReaderHref } from '@/lib/library/readerLocation';
import type { ResolvedSavedItem, SavedKind } from '@/lib/saved/savedItems';

type Props = RowEdges & { kind: SavedKind; item: ResolvedSavedItem; trailing?: ReactNode };

export function SavedRow({ kind, item, ...rowProps }: Props) {
  const { documentId, isDocumentAvailable, isSectionAvailable } = item;
  // Without a section the Reader resumes from history, at the exact paragraph.
  const sectionId = kind === 'history' ? null : item.sectionId;
  const isAvailable = isDocumentAvailable && (sectionId === null || isSectionAvailable);
  const detailText = kind === 'bookmarks' ? item.sectionHeading : item.body;

  return (
    <ListRow
      {...rowProps}
      title={item.title}
      titleLineCount={3}
      subtitle={[item.sectionLabel, formatElapsedTime(item.savedAtEpochMs)]
        .filter(Boolean)
        .join(' · ')}
      badge={
        isAvailable ? (
          <>
            <StatusBadge status={item.status} />
            <StandingBadgeList standing={item} />
          </>
        ) : (
          <Badge label="Item no longer available" tone="neutral" />
        )
      }
      onPress={
        isDocumentAvailable
          ? () => router.push(buildReaderHref({ documentId, sectionId }))
          : undefined
      }
    >
      {detailText ? <Typography numberOfLines={4}>{detailText}</Typography> : null}
    </ListRow>
  );
}
