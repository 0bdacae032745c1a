import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { useTermsQuery } from '@/hooks/dictionary/useDictionaryQueries';
import type { ListedTerm } from '@/lib/dictionary/terms';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { sizes, spacing } from '@/theme';

const MAXIMUM_PREFIX_LENGTH = 100;

export function TermList() {
  const [prefix, setPrefix] = useState('');
  const listRef = useRef<FlashListRef<ListedTerm>>(null);
  const termsQuery = useTermsQuery(prefix);

  function changePrefix(text: string) {
    setPrefix(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField
        label="Find a term"
        value={prefix}
        onChangeText={changePrefix}
        maxLength={MAXIMUM_PREFIX_LENGTH}
        style={styles.field}
      />
      <QueryView query={termsQuery}>
        {(terms) => (
          <VirtualList
            ref={listRef}
            data={terms}
            keyExtractor={(term) => term.id}
            onEndReached={() => void termsQuery.fetchNextPage({ cancelRefetch: false })}
            onEndReachedThreshold={2}
            renderItem={({ item: term, index }) => (
              <ListRow
                {...getRowEdges(index, terms.length)}
                title={term.title}
                subtitle={term.subtitle}
                onPress={() => router.push(buildReaderHref({ documentId: term.id }))}
              >
                <Typography variant="excerpt" numberOfLines={2}>
                  {term.preview.replace(/\s+/g, ' ')}
                </Typography>
              </ListRow>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="text-outline"
                title="No term starts that way"
                message="Check the spelling, or look for these words across the library."
                action={{
                  label: 'Search everything',
                  onPress: () => router.push({ pathname: '/search', params: { query: prefix } }),
                }}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.sm },
});
