import type { ReactNode } from 'react';

import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Subject } from '@/lib/cases/principles';
import { formatCount } from '@/lib/format/numbers';

import { ListCaption } from './ListCaption';
import { NoPrinciples } from './NoPrinciples';

type Props = {
  entries: Subject[];
  onOpen: (id: string) => void;
  renderIcon?: (id: string) => ReactNode;
};

/** Lists subjects or topics with their numbers of principles. */
export function TaxonomyList({ entries, onOpen, renderIcon }: Props) {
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
          leading={renderIcon?.(item.id)}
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
