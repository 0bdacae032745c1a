import { router } from 'expo-router';
import { Keyboard, StyleSheet, View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRecordRecentSearch } from '@/hooks/search/useRecentSearches';
import { useSearchResults } from '@/hooks/search/useSearchQueries';
import { buildReaderHref, type ReaderLocation } from '@/lib/library/readerLocation';
import { RESULT_TYPE_LABELS } from '@/lib/search/describeResult';
import { buildSearchHref, countActiveFilters, type SearchInput } from '@/lib/search/filters';
import type { ResultGroup, SearchRequest, SearchResponse } from '@/lib/search/types';
import { spacing } from '@/theme';

import { GroupList } from './GroupList';
import { NoMatches } from './NoMatches';
import { ReferenceAnswerView } from './ReferenceAnswerView';
import { ResultRow } from './ResultRow';

type Props = { request: SearchRequest; onChange: (changes: Partial<SearchInput>) => void };

type ResponseProps = Props & { response: SearchResponse; suggestedQuery: string | null };

function ResponseView({ request, response, suggestedQuery, onChange }: ResponseProps) {
  const { reference, groups, highlightQuery } = response;
  const { mutate: recordSearch } = useRecordRecentSearch();

  function openLocation(location: ReaderLocation) {
    Keyboard.dismiss();
    recordSearch(request.query);
    router.push(buildReaderHref(location));
  }

  function buildSeeAllAction({ type, totalCount, results }: ResultGroup) {
    if (totalCount <= results.length) return undefined;
    const label = `See all ${totalCount.toLocaleString('en-GB')}`;
    return {
      label,
      accessibilityLabel: `${label} in ${RESULT_TYPE_LABELS[type]}`,
      onPress() {
        Keyboard.dismiss();
        router.push(buildSearchHref({ ...request, filters: { ...request.filters, type } }));
      },
    };
  }

  const referenceView = reference && (
    <ReferenceAnswerView answer={reference} onOpen={openLocation} />
  );
  const [firstGroup] = groups;
  if (request.filters.type !== null && firstGroup) {
    return (
      <GroupList
        request={request}
        group={firstGroup}
        highlight={highlightQuery}
        header={referenceView}
        onOpen={openLocation}
      />
    );
  }

  // A gap explains an empty result by itself, unless a filter may be hiding matches.
  const isExplained =
    reference !== null &&
    (reference.targets.length > 0 || countActiveFilters(request.filters) === 0);
  return (
    <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {referenceView}
      {suggestedQuery !== null && (
        <View>
          <GroupTitle title="Did you mean" />
          <ListRow
            isFirst
            isLast
            icon="search-outline"
            title={suggestedQuery}
            onPress={() => onChange({ query: suggestedQuery })}
          />
        </View>
      )}
      {!firstGroup && !isExplained && <NoMatches input={request} onChange={onChange} />}
      {groups.map((group) => (
        <View key={group.type}>
          <GroupTitle title={RESULT_TYPE_LABELS[group.type]} action={buildSeeAllAction(group)} />
          {group.results.map((result, index) => (
            <ResultRow
              key={result.entryId}
              {...getRowEdges(index, group.results.length)}
              result={result}
              highlight={highlightQuery}
              isExactPhrase={request.isExactPhrase}
              onOpen={openLocation}
            />
          ))}
        </View>
      ))}
    </ScrollContent>
  );
}

export function SearchResults({ request, onChange }: Props) {
  const query = useSearchResults(request);
  // The key scrolls the list to the top for each new request.
  return (
    <QueryView
      query={query}
      skeleton={
        <View style={styles.skeleton}>
          <ListSkeleton />
        </View>
      }
    >
      {(data) => <ResponseView key={JSON.stringify(data.request)} {...data} onChange={onChange} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  skeleton: { paddingTop: spacing.sm },
});
