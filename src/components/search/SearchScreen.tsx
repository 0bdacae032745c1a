import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { PillGroup } from '@/components/ui/PillGroup';
import { PillRow } from '@/components/ui/PillRow';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { useSettings } from '@/context/SettingsContext';
import { useDebouncedValue } from '@/hooks/search/useDebouncedValue';
import { useRecordRecentSearch } from '@/hooks/search/useRecentSearches';
import { countActiveFilters, type SearchInput } from '@/lib/search/filters';
import { MAXIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';
import { isSearchable } from '@/lib/search/searchLibrary';
import { sizes, spacing } from '@/theme';

import { FilterSheet } from './FilterSheet';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const DEBOUNCE_DELAY_MS = 150;
/** On a narrower screen the icon would push the pill past the edge. */
const MINIMUM_FILTER_ICON_WIDTH = 360;
const MODE_OPTIONS = [
  { value: false, label: 'All words' },
  { value: true, label: 'Exact phrase' },
];

type Props = { initialInput: SearchInput };

export function SearchScreen({ initialInput }: Props) {
  const { homeState } = useSettings().settings;
  const { mutate: recordSearch } = useRecordRecentSearch();
  const [input, setInput] = useState(initialInput);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const debouncedQuery = useDebouncedValue(input.query, DEBOUNCE_DELAY_MS);
  const { width } = useWindowDimensions();
  const filterCount = countActiveFilters(input.filters);

  function updateInput(changes: Partial<SearchInput>) {
    setInput((current) => ({ ...current, ...changes }));
  }

  function renderBody() {
    if (input.query.trim().length > MAXIMUM_QUERY_LENGTH) {
      return (
        <ScrollContent>
          <Notice
            message={`That is too long to search. Use up to ${MAXIMUM_QUERY_LENGTH} characters.`}
          />
        </ScrollContent>
      );
    }
    if (!isSearchable(input.query) || !isSearchable(debouncedQuery)) {
      return <SearchSuggestions onSelect={(query) => updateInput({ query })} />;
    }
    return (
      <SearchResults
        request={{ ...input, query: debouncedQuery, homeState }}
        onChange={updateInput}
      />
    );
  }

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          label="Search the library"
          placeholder="Words, or “s.36 CFRN”"
          value={input.query}
          onChangeText={(query) => updateInput({ query })}
          onSubmitEditing={() => {
            if (isSearchable(input.query)) recordSearch(input.query);
          }}
          autoFocus={initialInput.query === ''}
          style={styles.field}
        />
      </View>
      <PillRow>
        <View style={styles.controls}>
          <PillGroup
            label="Search mode"
            options={MODE_OPTIONS}
            value={input.isExactPhrase}
            onChange={(isExactPhrase) => updateInput({ isExactPhrase })}
          />
          <Pill
            label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
            icon={width < MINIMUM_FILTER_ICON_WIDTH ? undefined : 'options-outline'}
            isSelected={filterCount > 0}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </View>
      </PillRow>
      {renderBody()}
      <FilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={input.filters}
        onApply={(filters) => updateInput({ filters })}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: sizes.screenMargin,
    paddingTop: spacing.sm,
  },
  field: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
