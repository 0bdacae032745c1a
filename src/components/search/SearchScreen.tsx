import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Notice } from '@/components/ui/Notice';
import { PillGroup } from '@/components/ui/PillGroup';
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

import { FilterButton } from './FilterButton';
import { FilterSheet } from './FilterSheet';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const DEBOUNCE_DELAY_MS = 150;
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
      <View style={styles.controls}>
        <View style={styles.modes}>
          <PillGroup
            isScrollable
            label="Search mode"
            options={MODE_OPTIONS}
            value={input.isExactPhrase}
            onChange={(isExactPhrase) => updateInput({ isExactPhrase })}
          />
        </View>
        <FilterButton
          filterCount={countActiveFilters(input.filters)}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </View>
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
    alignItems: 'center',
    paddingRight: sizes.screenMargin,
    paddingTop: spacing.sm,
  },
  modes: { flex: 1 },
});
