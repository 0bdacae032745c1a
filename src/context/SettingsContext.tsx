import { useMutation } from '@tanstack/react-query';
import { createContext, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';

import {
  loadSettings,
  saveSettings,
  type Settings,
  type StoredSettings,
} from '@/lib/settings/settings';

import { useToast } from './ToastContext';
import { useUserDatabase } from './UserDatabaseContext';
import { useRequiredContext } from './useRequiredContext';

type SettingsValue = {
  settings: Settings;
  /** Applies `changes` at once, and reverts them with a toast if they cannot be saved. */
  updateSettings: (changes: Partial<Settings>) => void;
  /** Call after another module has written the settings table. */
  reloadSettings: () => Promise<void>;
};

const SettingsContext = createContext<SettingsValue | null>(null);

type Props = { storedSettings: StoredSettings; children: ReactNode };

export function SettingsProvider({ storedSettings, children }: Props) {
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const [settings, setSettings] = useState(storedSettings.settings);

  useEffect(() => {
    if (storedSettings.unreadableKeys.length === 0) return;
    showToast({
      message: 'A saved setting couldn’t be read, so its default is in use. Check Settings.',
      isError: true,
    });
  }, [storedSettings, showToast]);

  const reloadSettings = useCallback(
    async () => setSettings((await loadSettings(userDatabase)).settings),
    [userDatabase],
  );

  const { mutate: persistChanges } = useMutation({
    mutationFn: (changes: Partial<Settings>) => saveSettings(userDatabase, changes),
    onError: reloadSettings,
  });

  const value = useMemo<SettingsValue>(
    () => ({
      settings,
      updateSettings(changes) {
        setSettings((current) => ({ ...current, ...changes }));
        persistChanges(changes);
      },
      reloadSettings,
    }),
    [settings, persistChanges, reloadSettings],
  );

  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
