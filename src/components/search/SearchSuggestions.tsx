import { StyleSheet, View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useConfirm } from '@/context/ConfirmContext';
import { useClearRecentSearches, useRecentSearches } from '@/hooks/search/useRecentSearches';
import { spacing } from '@/theme';

const EXAMPLES = [
  { query: 's.36(6)(c) CFRN', description: 'A section, down to the paragraph' },
  { query: 'Order 5 Rule 2 Lagos High Court', description: 'A rule of court' },
  { query: 'fair hearing', description: 'Words anywhere in the library' },
];

type Props = { onSelect: (query: string) => void };

/** What the screen shows until there is a query. */
export function SearchSuggestions({ onSelect }: Props) {
  const { data: recentQueries = [], isError, refetch } = useRecentSearches();
  const { mutate: clearRecentSearches } = useClearRecentSearches();
  const confirm = useConfirm();

  async function confirmClear() {
    const isConfirmed = await confirm({
      title: 'Clear recent searches?',
      message: 'This can’t be undone.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) clearRecentSearches();
  }

  return (
    <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {isError && (
        <Notice
          message="Your recent searches didn’t load."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {recentQueries.length > 0 && (
        <View>
          <GroupTitle
            title="Recent searches"
            action={{
              label: 'Clear',
              accessibilityLabel: 'Clear recent searches',
              onPress: () => void confirmClear(),
            }}
          />
          {recentQueries.map((query, index) => (
            <ListRow
              key={query}
              {...getRowEdges(index, recentQueries.length)}
              icon="time-outline"
              title={query}
              onPress={() => onSelect(query)}
            />
          ))}
        </View>
      )}
      <View>
        <GroupTitle title="Try a search" />
        {EXAMPLES.map(({ query, description }, index) => (
          <ListRow
            key={query}
            {...getRowEdges(index, EXAMPLES.length)}
            icon="search-outline"
            title={query}
            subtitle={description}
            onPress={() => onSelect(query)}
          />
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: 0 } });
