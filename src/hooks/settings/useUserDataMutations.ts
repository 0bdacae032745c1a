import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { formatCount } from '@/lib/format/numbers';
import { deleteUserData } from '@/lib/userData/deleteUserData';
import { MAXIMUM_EXPORT_BYTES } from '@/lib/userData/exportFile';
import { exportUserData } from '@/lib/userData/exportUserData';
import { importUserData } from '@/lib/userData/importUserData';

export function useExportUserDataMutation() {
  const { sharing } = useServices();
  const userDatabase = useUserDatabase();
  return useMutation({
    mutationFn: async () => sharing.shareFile(await exportUserData(userDatabase)),
  });
}

export function useImportUserDataMutation() {
  const { sharing } = useServices();
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const refreshUserData = useRefreshUserData();
  return useMutation({
    async mutationFn() {
      const text = await sharing.pickTextFile(MAXIMUM_EXPORT_BYTES);
      if (text === null) return;
      const recordCount = await importUserData(userDatabase, text);
      await refreshUserData();
      showToast({ message: `Imported ${formatCount(recordCount, 'record')}.` });
    },
  });
}

export function useDeleteUserDataMutation() {
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const refreshUserData = useRefreshUserData();
  return useMutation({
    async mutationFn() {
      await deleteUserData(userDatabase);
      await refreshUserData();
      showToast({ message: 'Your data has been deleted.' });
    },
  });
}

function useRefreshUserData() {
  const queryClient = useQueryClient();
  const { reloadSettings } = useSettings();
  return () => Promise.all([reloadSettings(), queryClient.resetQueries({ queryKey: ['user'] })]);
}
