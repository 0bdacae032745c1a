import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Subject } from '@/lib/cases/principles';
import { formatCount } from '@/lib/format/numbers';

import { ListCaption } from './ListCaption';

export function NoPrinciples() {
  return (
    <EmptyState
      icon="bulb-outline"
      title="No principles here"
      message="No case in this library states a principle under this heading."
      action={{ label: 'Search the library', onPress: () => router.push('/search') }}
    />
  );
}

type Props = { entries: Subject[]; onOpen: (id: string) => void };

/** Lists subjects or topics with their numbers of principles. */
export function TaxonomyList({ entries, onOpen }: Props) {
  const totalCount = entries.reduce((sum, { principleCount }) => sum + principleCount, 0);
  return (
    <VirtualList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListRow
          {...getRowEdges(index, entries.length)}
          title={item.title}
          subtitle={formatCount(item.principleCount, 'principle')}
          hasChevron
          onPress={() => onOpen(item.id)}
        />
      )}
      ListHeaderComponent={
        totalCount > 0 ? (
          <ListCaption
            text={`${formatCount(totalCount, 'principle')}, model-written from the judgments`}
          />
        ) : null
      }
      ListEmptyComponent={<NoPrinciples />}
    />
  );
}
