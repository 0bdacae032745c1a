import { EmptyState } from '@/components/ui/EmptyState';
import { countActiveFilters, type SearchInput } from '@/lib/search/filters';
import { NO_FILTERS } from '@/lib/search/types';

type Props = { input: SearchInput; onChange: (changes: Partial<SearchInput>) => void };

/** Offers the one change that is most likely to widen the search. */
function suggestNextStep({ input, onChange }: Props) {
  if (countActiveFilters(input.filters) > 0) {
    return {
      message: 'Nothing matches with these filters.',
      action: { label: 'Clear filters', onPress: () => onChange({ filters: NO_FILTERS }) },
    };
  }
  if (input.isExactPhrase) {
    return {
      message: 'Nothing in the library has these words in this order.',
      action: { label: 'Search all words', onPress: () => onChange({ isExactPhrase: false }) },
    };
  }
  return {
    message: 'Check the spelling, or try fewer words.',
    action: { label: 'Start a new search', onPress: () => onChange({ query: '' }) },
  };
}

export function NoMatches(props: Props) {
  return <EmptyState icon="search-outline" title="No matches" {...suggestNextStep(props)} />;
}
