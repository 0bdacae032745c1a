import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { useReminderSync } from '@/hooks/diary/useReminderSync';
import { describeSyncFailure } from '@/lib/diary/describeReminder';
import { formatCount } from '@/lib/format/numbers';
import { deleteMultiplayerData } from '@/lib/multiplayer/deleteMultiplayerData';
import { deleteUserData } from '@/lib/userData/deleteUserData';
import { MAXIMUM_EXPORT_BYTES } from '@/lib/userData/exportFile';
import { exportUserData } from '@/lib/userData/exportUserData';
import { importUserData } from '@/lib/userData/importUserData';
import { deleteUserDatabaseCopies } from '@/lib/userData/safetyCopy';

/** `progressRatio` is null unless the file is being prepared. */
export function useExportUserDataMutation() {
  const { device, sharing } = useServices();
  const userDatabase = useUserDatabase();
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      setProgressRatio(0);
      const file = await exportUserData({ userDatabase, device, reportProgress: setProgressRatio });
      setProgressRatio(null);
      await sharing.shareFile(file);
    },
    onError: () => setProgressRatio(null),
  });
  return { mutate, isPending, progressRatio };
}

/** `progressRatio` is null until the user has picked a file. */
export function useImportUserDataMutation() {
  const { device, sharing } = useServices();
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const refreshUserData = useRefreshUserData();
  const runReminderSync = useReminderSync();
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const text = await sharing.pickTextFile(MAXIMUM_EXPORT_BYTES);
      if (text === null) return;
      setProgressRatio(0);
      const recordCount = await importUserData(
        { userDatabase, device, reportProgress: setProgressRatio },
        text,
      );
      await refreshUserData();
      const { status } = await runReminderSync();
      const confirmation = `Imported ${formatCount(recordCount, 'record')}.`;
      showToast(
        status === 'complete'
          ? { message: confirmation }
          : {
              message: `${confirmation} Some court dates have no reminder, because ${describeSyncFailure(status)}.`,
              isError: true,
            },
      );
    },
    onSettled: () => setProgressRatio(null),
  });
  return { mutate, isPending, progressRatio };
}

export function useDeleteUserDataMutation() {
  const { contentFiles, secureStorage } = useServices();
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const refreshUserData = useRefreshUserData();
  const runReminderSync = useReminderSync();
  return useMutation({
    async mutationFn() {
      await deleteUserData(userDatabase);
      await deleteUserDatabaseCopies(contentFiles);
      await deleteMultiplayerData(secureStorage);
      await refreshUserData();
      const { status } = await runReminderSync();
      const confirmation = 'Your data has been deleted.';
      showToast(
        status === 'complete'
          ? { message: confirmation }
          : {
              message: `${confirmation} Some court dates are still in your calendar, because ${describeSyncFailure(status)}.`,
              isError: true,
            },
      );
    },
  });
}

function useRefreshUserData() {
  const queryClient = useQueryClient();
  const { reloadSettings } = useSettings();
  return () => Promise.all([reloadSettings(), queryClient.resetQueries({ queryKey: ['user'] })]);
}
