import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { useGroupResults } from '@/hooks/search/useSearchQueries';
import { formatCount } from '@/lib/format/numbers';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { RESULT_TYPE_LABELS } from '@/lib/search/describeResult';
import type { ResultGroup, SearchRequest } from '@/lib/search/types';

import { ResultRow } from './ResultRow';

type Props = {
  request: SearchRequest;
  group: ResultGroup;
  highlight: string;
  header: ReactNode;
  onOpen: (location: ReaderLocation) => void;
};

/** Every result of one group, loaded a page at a time. */
export function GroupList({ request, group, highlight, header, onOpen }: Props) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useGroupResults(
    request,
    group.type,
  );
  const results = data?.pages.flat() ?? group.results;

  return (
    <VirtualList
      data={results}
      keyExtractor={(result) => String(result.entryId)}
      renderItem={({ item, index }) => (
        <ResultRow
          {...getRowEdges(index, results.length)}
          result={item}
          highlight={highlight}
          isExactPhrase={request.isExactPhrase}
          onOpen={onOpen}
        />
      )}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !error) void fetchNextPage();
      }}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {header}
          <GroupTitle
            title={`${RESULT_TYPE_LABELS[group.type]} · ${formatCount(group.totalCount, 'match', 'matches')}`}
          />
        </>
      }
      ListFooterComponent={
        error && <ErrorState error={error} onRetry={() => void fetchNextPage()} />
      }
    />
  );
}
