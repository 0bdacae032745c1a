import { useMutation } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';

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

type Props = { initial: StoredSettings; children: ReactNode };

export function SettingsProvider({ initial, children }: Props) {
  const userDatabase = useUserDatabase();
  const showToast = useToast();
  const [settings, setSettings] = useState(initial.settings);

  useEffect(() => {
    if (initial.unreadableKeys.length === 0) return;
    showToast({
      message: 'A saved setting couldn’t be read, so its default is in use. Check Settings.',
      isError: true,
    });
  }, [initial, showToast]);

  const { mutate: persistChanges } = useMutation({
    mutationFn: (changes: Partial<Settings>) => saveSettings(userDatabase, changes),
    onError: async () => setSettings((await loadSettings(userDatabase)).settings),
  });

  const value = useMemo<SettingsValue>(
    () => ({
      settings,
      updateSettings(changes) {
        setSettings((current) => ({ ...current, ...changes }));
        persistChanges(changes);
      },
      reloadSettings: async () => setSettings((await loadSettings(userDatabase)).settings),
    }),
    [settings, persistChanges, userDatabase],
  );

  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
