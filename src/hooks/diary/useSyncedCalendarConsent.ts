import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useConfirm } from '@/context/ConfirmContext';
import { useSettings } from '@/context/SettingsContext';
import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { describeSyncFailure } from '@/lib/diary/describeReminder';
import { invalidateFutureRecords } from '@/lib/diary/eventRecords';
import { saveSettings } from '@/lib/settings/settings';

import { DIARY_QUERY_KEY } from './useDiaryQueries';
import { useReminderSync } from './useReminderSync';

/** Resolves once the setting is in user.db, which is where `syncReminders` reads it. */
function useSaveConsent() {
  const userDatabase = useUserDatabase();
  const { reloadSettings } = useSettings();
  return async (isSyncedCalendarAllowed: boolean) => {
    await saveSettings(userDatabase, { isSyncedCalendarAllowed });
    await reloadSettings();
  };
}

/** Returns a function that asks for consent, saves it if it is given, and resolves to the answer. */
export function useRequestSyncedCalendarConsent() {
  const requestConfirmation = useConfirm();
  const saveConsent = useSaveConsent();
  return async () => {
    const isAllowed = await requestConfirmation({
      title: 'Use your synced calendar?',
      message:
        'Your calendars are all copied online. Only “Court date” and the time would go there, with no names.',
      confirmLabel: 'Use it for reminders',
      cancelLabel: 'No reminder',
    });
    if (isAllowed) await saveConsent(true);
    return isAllowed;
  };
}

/** Withdraws the consent, and removes the future events from the synced calendar. */
export function useWithdrawSyncedCalendarConsentMutation() {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const saveConsent = useSaveConsent();
  const runSync = useReminderSync();
  return useMutation({
    async mutationFn() {
      await saveConsent(false);
      await invalidateFutureRecords(userDatabase, Date.now());
      const { status, staleEntryIds } = await runSync();
      await queryClient.invalidateQueries({ queryKey: DIARY_QUERY_KEY });
      showToast(
        staleEntryIds.length === 0
          ? { message: 'Your synced calendar now holds no reminders for coming dates.' }
          : {
              message: `Some reminders are still in your calendar, because ${describeSyncFailure(status)}.`,
              isError: true,
            },
      );
    },
  });
}
