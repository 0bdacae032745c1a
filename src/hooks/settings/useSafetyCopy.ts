import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { writeSafetyCopy } from '@/lib/userData/safetyCopy';

/** Renews the safety copy of user.db whenever the app goes to the background. */
export function useSafetyCopy() {
  const { contentFiles } = useServices();
  const userDatabase = useUserDatabase();
  const { mutate: renewCopy } = useMutation({
    mutationFn: () => writeSafetyCopy(userDatabase, contentFiles),
    scope: { id: 'safetyCopy' },
    // A failure keeps the previous copy, and the user asked for nothing, so no toast is shown.
    meta: { hasOwnErrorMessage: true },
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') renewCopy();
    });
    return () => subscription.remove();
  }, [renewCopy]);
}
