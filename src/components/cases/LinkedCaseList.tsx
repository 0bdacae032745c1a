import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { getRowEdges } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import type { LinkedCase } from '@/lib/cases/citator';
import { formatCount } from '@/lib/format/numbers';

import { LinkedCaseRow } from './LinkedCaseRow';
import { ListCaption } from './ListCaption';

type Props = { linkedCases: LinkedCase[] };

export function LinkedCaseList({ linkedCases }: Props) {
  if (linkedCases.length === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title="No citations found"
        message="We link only certain citations in the judgments that we hold."
        action={{ label: 'Search the library', onPress: () => router.push('/search') }}
      />
    );
  }
  return (
    <VirtualList
      data={linkedCases}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <LinkedCaseRow hasExcerpt linkedCase={item} {...getRowEdges(index, linkedCases.length)} />
      )}
      ListHeaderComponent={
        <ListCaption
          text={`${formatCount(linkedCases.length, 'case')} in this library. A citation may be counsel’s, and does not mean approval.`}
        />
      }
    />
  );
}
