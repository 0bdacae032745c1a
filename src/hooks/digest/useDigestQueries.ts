import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getLocalDate, listRecentDigestItems } from '@/lib/digest/digestItems';

/** Today's item comes first. The date is in the query key, so the query reruns at midnight. */
export function useDigestQuery() {
  const library = useLibrary();
  const date = getLocalDate(useCurrentTime());
  return useQuery({
    queryKey: ['library', 'digest', date],
    queryFn: () => listRecentDigestItems(library, date),
    placeholderData: keepPreviousData,
  });
}
