import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { buildCauseListPdf } from '@/lib/diary/causeList';
import { describeReminder, STALE_EVENT_MESSAGE } from '@/lib/diary/describeReminder';
import {
  type Adjournment,
  type DiaryEntry,
  type EntryDetails,
  isReminderMissing,
} from '@/lib/diary/entry';
import { setRecordEventId } from '@/lib/diary/eventRecords';
import { findEntry } from '@/lib/diary/readEntries';
import { adjournEntry, clearOutcome, deleteEntry, saveEntry } from '@/lib/diary/writeEntries';

import { DIARY_QUERY_KEY } from './useDiaryQueries';
import { useReminderSync } from './useReminderSync';
import { useRequestSyncedCalendarConsent } from './useSyncedCalendarConsent';

type CompletedWrite = {
  confirmation: string;
  entryId: string;
  /** The entry whose reminder is reported, when it is not `entryId`. */
  nextEntryId?: string;
};

/** Updates the calendar after a write, and reports the state of the reminder in a toast. */
function useReminderReportMutation() {
  const { calendar } = useServices();
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const runSync = useReminderSync();
  const requestConsent = useRequestSyncedCalendarConsent();
  const settingsMutation = useMutation({ mutationFn: calendar.openPermissionSettings });

  async function syncWithConsent(entryId: string) {
    const result = await runSync();
    if (result.status !== 'consentRequired') return result;
    const entry = await findEntry(userDatabase, entryId);
    const needsReminder = entry !== null && isReminderMissing(entry, Date.now());
    return needsReminder && (await requestConsent()) ? runSync() : result;
  }

  return useMutation({
    async mutationFn({ confirmation, entryId, nextEntryId = entryId }: CompletedWrite) {
      const { status, staleEntryIds } = await syncWithConsent(nextEntryId);
      const entry = await findEntry(userDatabase, nextEntryId);
      const hasStaleEvent = staleEntryIds.includes(entryId);
      const hasFailure = hasStaleEvent || (entry !== null && isReminderMissing(entry, Date.now()));
      const sentences = [
        confirmation,
        entry && describeReminder(entry, status, Date.now()),
        hasStaleEvent && STALE_EVENT_MESSAGE,
      ];
      showToast({
        message: sentences.filter(Boolean).join(' '),
        isError: hasFailure,
        action:
          hasFailure && status === 'permissionDenied'
            ? { label: 'Settings', onPress: () => settingsMutation.mutate() }
            : undefined,
      });
    },
  });
}

/** Succeeds as soon as user.db is written, without awaiting the calendar. */
function useDiaryMutation<Input = void>(writeChange: (input: Input) => Promise<CompletedWrite>) {
  const queryClient = useQueryClient();
  const reportMutation = useReminderReportMutation();
  return useMutation({
    mutationFn: writeChange,
    onSuccess(completedWrite) {
      void queryClient.invalidateQueries({ queryKey: DIARY_QUERY_KEY });
      reportMutation.mutate(completedWrite);
    },
  });
}

/** The id is fixed for the life of a form, so that a repeated submission creates one entry. */
function useNewEntryId(): string {
  const { device } = useServices();
  const [entryId] = useState(() => device.createUuid());
  return entryId;
}

export function useSaveEntryMutation(existingEntryId?: string) {
  const userDatabase = useUserDatabase();
  const newEntryId = useNewEntryId();
  const entryId = existingEntryId ?? newEntryId;
  return useDiaryMutation(async (details: EntryDetails) => {
    await saveEntry(userDatabase, entryId, details);
    return { confirmation: 'Saved.', entryId };
  });
}

export function useAdjournEntryMutation(entryId: string) {
  const userDatabase = useUserDatabase();
  const nextEntryId = useNewEntryId();
  return useDiaryMutation(async (adjournment: Adjournment) => {
    await adjournEntry(userDatabase, { entryId, nextEntryId }, adjournment);
    const confirmation = adjournment.nextSchedule ? 'Next date saved.' : 'Outcome saved.';
    return { confirmation, entryId, nextEntryId };
  });
}

export function useClearOutcomeMutation() {
  const userDatabase = useUserDatabase();
  return useDiaryMutation(async (entryId: string) => {
    await clearOutcome(userDatabase, entryId);
    return { confirmation: 'Outcome removed.', entryId };
  });
}

export function useDeleteEntryMutation() {
  const userDatabase = useUserDatabase();
  return useDiaryMutation(async (entryId: string) => {
    await deleteEntry(userDatabase, entryId);
    return { confirmation: 'Court date deleted.', entryId };
  });
}

export function useRetryReminderMutation() {
  const userDatabase = useUserDatabase();
  return useDiaryMutation(async (entryId: string) => {
    await setRecordEventId(userDatabase, entryId, null);
    return { confirmation: '', entryId };
  });
}

export function useShareCauseListMutation(weekStart: string) {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (entries: DiaryEntry[]) => sharing.sharePdf(buildCauseListPdf(weekStart, entries)),
  });
}
