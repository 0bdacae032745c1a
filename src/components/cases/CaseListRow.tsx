import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { ListedCase } from '@/lib/cases/caseDirectory';
import { formatCaseLine } from '@/lib/cases/labels';
import { buildReaderHref } from '@/lib/library/readerLocation';

import { StandingBadgeList } from './StandingBadges';

type Props = RowEdges & { listedCase: ListedCase; children?: ReactNode; trailing?: ReactNode };

export function CaseListRow({ listedCase, children, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      title={listedCase.title}
      onPress={() => router.push(buildReaderHref({ documentId: listedCase.id }))}
    >
      <Typography variant="caption" color="textSecondary">
        {formatCaseLine(listedCase)}
      </Typography>
      <StandingBadgeList standing={listedCase} />
      {children}
    </ListRow>
  );
}
