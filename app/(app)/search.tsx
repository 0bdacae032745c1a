import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/components/search/SearchScreen';
import { parseSearchParameters } from '@/lib/search/filters';

export default function SearchRoute() {
  const initialInput = parseSearchParameters(useLocalSearchParams());
  // A deep link can change the parameters of a screen that is already open.
  return <SearchScreen key={JSON.stringify(initialInput)} initialInput={initialInput} />;
}
