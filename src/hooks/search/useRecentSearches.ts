import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useUserDatabase } from '@/context/UserDatabaseContext';
import {
  clearRecentSearches,
  listRecentSearches,
  recordRecentSearch,
} from '@/lib/saved/recentSearches';

export const RECENT_SEARCHES_KEY = ['user', 'recentSearches'] as const;

export function useRecentSearches() {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: RECENT_SEARCHES_KEY,
    queryFn: () => listRecentSearches(userDatabase),
  });
}

export function useRecordRecentSearch() {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (query: string) => recordRecentSearch(userDatabase, query),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RECENT_SEARCHES_KEY }),
  });
}

export function useClearRecentSearches() {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearRecentSearches(userDatabase),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RECENT_SEARCHES_KEY }),
  });
}
