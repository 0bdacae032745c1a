import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import type { ResultType } from '@/lib/search/indexLayout';
import { searchGroup, searchLibrary } from '@/lib/search/searchLibrary';
import { suggestSpelling } from '@/lib/search/suggestSpelling';
import type { SearchRequest } from '@/lib/search/types';

const PAGE_SIZE = 25;
/** Each pause in typing adds a cache entry, so unused ones are released early. */
const CACHE_TIME_MS = 30_000;

export const searchKeys = {
  results: (request: SearchRequest) => ['library', 'search', request] as const,
  group: (request: SearchRequest, type: ResultType) =>
    ['library', 'search', request, type] as const,
};

/**
 * The previous results stay on screen until these arrive, so the data carries its own `request`.
 * A slow answer to an earlier request is stored under that request's key and is never shown.
 */
export function useSearchResults(request: SearchRequest) {
  const library = useLibrary();
  return useQuery({
    queryKey: searchKeys.results(request),
    async queryFn() {
      const response = await searchLibrary(library, request);
      const suggestedQuery = await suggestSpelling(library, request, response);
      return { request, response, suggestedQuery };
    },
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
  });
}

export function useGroupResults(request: SearchRequest, type: ResultType) {
  const library = useLibrary();
  return useInfiniteQuery({
    queryKey: searchKeys.group(request, type),
    queryFn: ({ pageParam: offset }) =>
      searchGroup(library, request, type, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    gcTime: CACHE_TIME_MS,
  });
}
