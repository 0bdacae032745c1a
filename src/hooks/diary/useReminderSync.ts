import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { syncReminders } from '@/lib/diary/syncReminders';

import { DIARY_QUERY_KEY } from './useDiaryQueries';

/** Returns a function that updates the device calendar and then the diary's queries. */
export function useReminderSync() {
  const { calendar } = useServices();
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  return useCallback(
    async (options = { canRequestPermission: true }) => {
      const result = await syncReminders({ userDatabase, calendar }, options);
      if (result.hasChanges) {
        // Invalidation alone would keep the result of a first read that is still in progress.
        await queryClient.cancelQueries({ queryKey: DIARY_QUERY_KEY });
        await queryClient.invalidateQueries({ queryKey: DIARY_QUERY_KEY });
      }
      return result;
    },
    [calendar, userDatabase, queryClient],
  );
}

/** Completes interrupted or refused calendar work at start-up and on return to the foreground. */
export function useForegroundReminderSync() {
  const runSync = useReminderSync();
  useEffect(() => {
    const runSilentSync = () => void runSync({ canRequestPermission: false });
    runSilentSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runSilentSync();
    });
    return () => subscription.remove();
  }, [runSync]);
}
