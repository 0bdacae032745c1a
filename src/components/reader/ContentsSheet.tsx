import { useState } from 'react';
import { View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { useContentsQuery } from '@/hooks/reader/useReaderQueries';
import type { ContentsEntry } from '@/lib/reader/contents';
import { MAXIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

type ContentsProps = {
  document: LibraryDocument;
  /** The `position` of the section at the top of the Reader. */
  currentPosition: number;
  onSelect: (entry: ContentsEntry) => void;
};

/** The number of entries shown above the current one when the sheet opens. */
const PRECEDING_ENTRY_COUNT = 2;

const PLACEHOLDERS: Partial<Record<LibraryDocument['type'], string>> = {
  act: 'Section or heading',
  rule: '“O.5 r.2” or a heading',
};

export function ContentsSheet({ isOpen, onClose, ...contentsProps }: SheetState & ContentsProps) {
  return (
    <Sheet isTall title="Contents" isOpen={isOpen} onClose={onClose}>
      <Contents {...contentsProps} />
    </Sheet>
  );
}

function Contents({ document, currentPosition, onSelect }: ContentsProps) {
  const styles = useStyles();
  const [input, setInput] = useState('');
  const query = useContentsQuery(document, input);
  const outline = useContentsQuery(document, '').data?.entries ?? [];
  // A continuation has no entry, so it marks the entry that it continues.
  const currentIndex = outline.filter(({ position }) => position <= currentPosition).length - 1;
  const currentSectionId = outline[currentIndex]?.id;

  function selectOnlyEntry() {
    const [entry, ...otherEntries] = query.data?.entries ?? [];
    if (entry && otherEntries.length === 0 && !query.isPlaceholderData) onSelect(entry);
  }

  const renderEntry = (entry: ContentsEntry, previousEntry: ContentsEntry | undefined) => (
    <View>
      {entry.division && entry.division !== previousEntry?.division ? (
        <Typography variant="captionStrong" color="textSecondary" style={styles.division}>
          {entry.division}
        </Typography>
      ) : null}
      <Touchable
        onPress={() => onSelect(entry)}
        style={[styles.entry, entry.id === currentSectionId && styles.currentEntry]}
      >
        <Typography variant="captionStrong" color="primary">
          {entry.label}
          {entry.pinpoint}
          {entry.id === currentSectionId && ' · Reading now'}
        </Typography>
        {entry.heading ? <Typography numberOfLines={2}>{entry.heading}</Typography> : null}
      </Touchable>
    </View>
  );

  return (
    <>
      <SearchField
        label="Go to section"
        placeholder={PLACEHOLDERS[document.type] ?? 'Filter by heading'}
        value={input}
        maxLength={MAXIMUM_QUERY_LENGTH}
        onChangeText={setInput}
        onSubmitEditing={selectOnlyEntry}
        style={styles.field}
      />
      <QueryView query={query}>
        {({ entries, missingLabel }) =>
          entries.length === 0 ? (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title={missingLabel ? `${missingLabel} not found` : 'No headings match'}
              message={
                missingLabel
                  ? 'Our copy has no such provision. Check the number.'
                  : 'Try another word, or use Find to look through the text.'
              }
            />
          ) : (
            <VirtualList
              // A different result starts from its own first row.
              key={`${entries.length}:${entries[0]?.id}`}
              data={entries}
              keyExtractor={({ id }) => id}
              initialScrollIndex={
                entries === outline ? Math.max(0, currentIndex - PRECEDING_ENTRY_COUNT) : 0
              }
              renderItem={({ item, index }) => renderEntry(item, entries[index - 1])}
            />
          )
        }
      </QueryView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { marginHorizontal: sizes.screenMargin, marginBottom: spacing.sm },
  division: {
    marginBottom: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  entry: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  currentEntry: { backgroundColor: colors.primaryContainer },
}));
