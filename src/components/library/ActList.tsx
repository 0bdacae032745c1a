import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { useActsQuery } from '@/hooks/library/useLibraryQueries';
import { type GroupedRow, groupRows } from '@/lib/library/groupRows';
import { type ListedAct, MAXIMUM_TITLE_FILTER_LENGTH } from '@/lib/library/instrumentLists';
import { sizes, spacing } from '@/theme';

import { InstrumentRow } from './InstrumentRow';
import { LETTER_BAR_VISIBLE_WIDTH, LetterBar } from './LetterBar';

type Row = GroupedRow<ListedAct>;

export function ActList() {
  const [titleFilter, setTitleFilter] = useState('');
  const [visibleLetter, setVisibleLetter] = useState('');
  const listRef = useRef<FlashListRef<Row>>(null);
  const actsQuery = useActsQuery(titleFilter.trim());
  const rows = useMemo(
    () => groupRows(actsQuery.data ?? [], (act) => act.letter),
    [actsQuery.data],
  );
  const letters = useMemo(
    () => rows.flatMap((row) => (row.type === 'header' ? [row.title] : [])),
    [rows],
  );
  const hasLetterBar = titleFilter.trim() === '' && letters.length > 1;

  function changeTitleFilter(text: string) {
    setTitleFilter(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function jumpToLetter(letter: string) {
    setVisibleLetter(letter);
    const index = rows.findIndex((row) => row.type === 'header' && row.title === letter);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <SearchField
        label="Filter by title"
        value={titleFilter}
        onChangeText={changeTitleFilter}
        maxLength={MAXIMUM_TITLE_FILTER_LENGTH}
        style={styles.filter}
      />
      <QueryView query={actsQuery}>
        {() => (
          <View style={styles.list}>
            <VirtualList
              ref={listRef}
              data={rows}
              keyExtractor={(row) => row.key}
              getItemType={(row) => row.type}
              renderItem={renderRow}
              showsVerticalScrollIndicator={!hasLetterBar}
              contentContainerStyle={hasLetterBar ? styles.contentBesideLetterBar : undefined}
              onViewableItemsChanged={({ viewableItems }) => {
                const row = viewableItems[1]?.item;
                if (row) setVisibleLetter(row.type === 'header' ? row.title : row.item.letter);
              }}
              ListEmptyComponent={
                <EmptyState
                  icon="search-outline"
                  title="No Act has that title"
                  message="Check the spelling, or look for these words inside the Acts."
                  action={{
                    label: 'Search the full text',
                    onPress: () =>
                      router.push({ pathname: '/search', params: { query: titleFilter } }),
                  }}
                />
              }
            />
            {hasLetterBar && (
              <LetterBar letters={letters} selectedLetter={visibleLetter} onSelect={jumpToLetter} />
            )}
          </View>
        )}
      </QueryView>
    </>
  );
}

function renderRow({ item: row }: { item: Row }) {
  if (row.type === 'item')
    return <InstrumentRow document={row.item} isFirst={row.isFirst} isLast={row.isLast} />;
  return (
    <Typography variant="groupTitle" color="primary" role="heading" style={styles.letter}>
      {row.title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: sizes.screenMargin, marginTop: spacing.sm, marginBottom: spacing.xs },
  list: { flex: 1 },
  contentBesideLetterBar: { paddingRight: LETTER_BAR_VISIBLE_WIDTH },
  letter: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
