import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { type Option, PillGroup } from '@/components/ui/PillGroup';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useEntriesFrom, useHasEntries } from '@/hooks/diary/useDiaryQueries';
import { getDayRange, getWorkingWeekStart } from '@/lib/diary/dates';
import { buildListRows, type ListFilter } from '@/lib/diary/listRows';
import { getNigerianDate } from '@/lib/format/wallClock';
import { sizes, spacing } from '@/theme';

import { EntryRows } from './EntryRows';
import { openCauseList } from './navigation';

const FILTER_OPTIONS: Option<ListFilter>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'awaitingDate', label: 'Sine die' },
];

const EMPTY_STATES = {
  diary: {
    title: 'No court dates yet',
    message: 'Add your next date and your phone will remind you of it.',
  },
  search: {
    title: 'No dates match',
    message: 'Try a party’s name, the suit number or the court.',
  },
  upcoming: {
    title: 'Nothing coming up',
    message: 'Add a date, or adjourn one from Past.',
  },
  past: {
    title: 'No past dates',
    message: 'A date moves here once its day is over.',
  },
  awaitingDate: {
    title: 'Nothing is waiting for a date',
    message: 'A matter adjourned sine die stays here until you fix its next date.',
  },
};

type Props = { nowEpochMs: number };

export function ListView({ nowEpochMs }: Props) {
  return (
    <QueryView query={useHasEntries()}>
      {(hasEntries) =>
        hasEntries ? (
          <SearchableList nowEpochMs={nowEpochMs} />
        ) : (
          <EntryRows
            rows={[]}
            nowEpochMs={nowEpochMs}
            emptyState={<EmptyState icon="calendar-outline" {...EMPTY_STATES.diary} />}
          />
        )
      }
    </QueryView>
  );
}

function SearchableList({ nowEpochMs }: Props) {
  const [filter, setFilter] = useState<ListFilter>('upcoming');
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText).trim();
  const currentDate = getNigerianDate(nowEpochMs);
  const selection = searchText === '' ? filter : 'search';
  const entriesQuery = useEntriesFrom(
    selection === 'upcoming' ? getDayRange(currentDate).startEpochMs : null,
  );

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label="Search diary"
          placeholder="Search"
          maxLength={200}
          value={typedText}
          onChangeText={setTypedText}
          style={styles.searchField}
        />
        <Pill
          label="Cause list"
          icon="document-text-outline"
          onPress={() => openCauseList(getWorkingWeekStart(currentDate))}
        />
      </View>
      {searchText === '' && (
        <PillGroup
          isScrollable
          label="Dates to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      )}
      {/* The key returns the list to its top when the selection changes. */}
      <QueryView query={entriesQuery}>
        {(entries) => (
          <EntryRows
            key={selection}
            rows={buildListRows(entries, { filter, searchText, currentDate })}
            nowEpochMs={nowEpochMs}
            emptyState={
              <EmptyState
                icon={selection === 'search' ? 'search' : 'calendar-outline'}
                {...EMPTY_STATES[selection]}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xs,
  },
  searchField: { flex: 1 },
});
