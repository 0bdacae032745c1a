import { router } from 'expo-router';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { useSettings } from '@/context/SettingsContext';
import type { ListedPrinciple } from '@/lib/cases/principles';
import { groupRows } from '@/lib/library/groupRows';
import { COURT_TYPE_LABELS } from '@/lib/library/labels';
import { buildReaderHref } from '@/lib/library/readerLocation';

import { NoPrinciples } from './NoPrinciples';
import { StandingBadgeList } from './StandingBadges';

function PrincipleRow({ principle, ...edges }: RowEdges & { principle: ListedPrinciple }) {
  const { fontScale } = useSettings().settings;
  const { id, text, caseId, caseName, year } = principle;
  return (
    <ListRow
      {...edges}
      onPress={() => router.push(buildReaderHref({ documentId: caseId, sectionId: id }))}
    >
      <StandingBadgeList standing={principle} />
      <Typography variant="excerpt" scale={fontScale}>
        {text}
      </Typography>
      <Typography variant="captionStrong" color="primary">
        {caseName} · {year}
      </Typography>
    </ListRow>
  );
}

type Props = { principles: ListedPrinciple[] };

export function PrincipleList({ principles }: Props) {
  if (principles.length === 0) return <NoPrinciples />;
  return (
    <VirtualList
      data={groupRows(principles, ({ court }) => COURT_TYPE_LABELS[court])}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) =>
        row.type === 'header' ? (
          <GroupTitle title={row.title} />
        ) : (
          <PrincipleRow principle={row.item} isFirst={row.isFirst} isLast={row.isLast} />
        )
      }
      ListHeaderComponent={
        <Notice isPinned tone="neutral" message="Model-written, not the court’s words." />
      }
    />
  );
}
