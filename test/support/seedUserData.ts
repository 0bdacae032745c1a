import { saveSettings, type Settings } from '@/lib/settings/settings';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';
import type { Services, SqlDatabase } from '@/services/types';

export type UserDataSeed = {
  /** Starts as a fresh install, before the disclaimer. `settings` and `seed` are then ignored. */
  isFirstRun?: boolean;
  settings?: Partial<Settings>;
  /** Writes records to user.db before the app starts. */
  seed?: (userDatabase: SqlDatabase) => Promise<unknown>;
};

export async function seedUserData(
  services: Pick<Services, 'databases' | 'contentFiles'>,
  { isFirstRun = false, settings, seed }: UserDataSeed,
): Promise<void> {
  if (isFirstRun) return;
  const userDatabase = await openUserDatabase(services);
  await saveSettings(userDatabase, { disclaimerAccepted: true, ...settings });
  await seed?.(userDatabase);
  await userDatabase.close();
}
