import { jurisdictionSchema } from '@contracts/jurisdictions';
import { z } from 'zod';

import type { SqlDatabase } from '@/services/types';

export const FONT_SCALE = { minimum: 0.8, maximum: 1.6, step: 0.1 } as const;

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  fontScale: z.number().min(FONT_SCALE.minimum).max(FONT_SCALE.maximum),
  disclaimerAccepted: z.boolean(),
  /** Its rules come first when a reference fits several jurisdictions. */
  homeState: jurisdictionSchema.exclude(['Federal']).nullable(),
  /** Shown to other players in multiplayer. */
  displayName: z.string().nullable(),
  /** True once the user has agreed to reminders in a calendar that is copied off the device. */
  isSyncedCalendarAllowed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  fontScale: 1,
  disclaimerAccepted: false,
  homeState: null,
  displayName: null,
  isSyncedCalendarAllowed: false,
};

/** An export omits these settings, because they apply only to the device on which they were saved. */
export const DEVICE_SETTING_KEYS: (keyof Settings)[] = ['isSyncedCalendarAllowed'];

export type StoredSettings = { settings: Settings; unreadableKeys: string[] };

/** Reads each setting on its own, so that one damaged value leaves the others intact. */
export async function loadSettings(userDatabase: SqlDatabase): Promise<StoredSettings> {
  const rows = await userDatabase.getAll<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  let settings = DEFAULT_SETTINGS;
  const unreadableKeys: string[] = [];
  for (const { key, value } of rows) {
    try {
      settings = settingsSchema.parse({ ...settings, [key]: JSON.parse(value) });
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { settings, unreadableKeys };
}

export function saveSettings(userDatabase: SqlDatabase, changes: Partial<Settings>): Promise<void> {
  return userDatabase.runTransaction(
    Object.entries(changes).map(([key, value]) => ({
      sql: 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
      parameters: [key, JSON.stringify(value)],
    })),
  );
}
