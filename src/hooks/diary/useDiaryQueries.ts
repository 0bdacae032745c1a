import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useUserDatabase } from '@/context/UserDatabaseContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { TimeRange } from '@/lib/diary/dates';
import {
  findEntry,
  hasEntries,
  listAllEntries,
  listEntriesFrom,
  listEntriesInRange,
  listMatterEntries,
  listRecentCourts,
  listUpcomingEntries,
} from '@/lib/diary/readEntries';

export const DIARY_QUERY_KEY = ['user', 'diary'] as const;

export function useHasEntries() {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, 'hasEntries'],
    queryFn: () => hasEntries(userDatabase),
  });
}

/** Lists every entry when `startEpochMs` is null. */
export function useEntriesFrom(startEpochMs: number | null) {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, 'from', startEpochMs],
    queryFn: () =>
      startEpochMs === null
        ? listAllEntries(userDatabase)
        : listEntriesFrom(userDatabase, startEpochMs),
  });
}

export function useEntriesInRange(range: TimeRange) {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, 'range', range],
    queryFn: () => listEntriesInRange(userDatabase, range),
  });
}

export function useUpcomingEntries(limit: number) {
  const userDatabase = useUserDatabase();
  const nowEpochMs = useCurrentTime();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, 'upcoming', nowEpochMs, limit],
    queryFn: () => listUpcomingEntries(userDatabase, nowEpochMs, limit),
    placeholderData: keepPreviousData,
  });
}

export function useMatterEntries(matterId: string) {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, 'matter', matterId],
    queryFn: () => listMatterEntries(userDatabase, matterId),
  });
}

/**
 * Reads an entry once, as a form's initial values. The key is outside DIARY_QUERY_KEY, so that the
 * form's own write does not change the form while it is closing.
 */
export function useEntrySnapshot(entryId: string) {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: ['user', 'diaryEntrySnapshot', entryId],
    queryFn: () => findEntry(userDatabase, entryId),
    gcTime: 0,
  });
}

export function useRecentCourts(limit: number) {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, 'courts', limit],
    queryFn: () => listRecentCourts(userDatabase, limit),
  });
}
