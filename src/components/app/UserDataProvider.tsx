import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { AppearanceProvider } from '@/context/AppearanceProvider';
import { useServices } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { UserDatabaseContext } from '@/context/UserDatabaseContext';
import { isDamagedDatabaseError } from '@/lib/errors/describeError';
import { loadSettings } from '@/lib/settings/settings';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { CenteredScreen } from './CenteredScreen';
import { DamagedDataState } from './DamagedDataState';

type Props = { children: ReactNode };

/** Holds the splash screen until the fonts, user.db and the settings have loaded. */
export function UserDataProvider({ children }: Props) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useQuery({
    queryKey: ['startup'],
    structuralSharing: false,
    async queryFn() {
      const userDatabase = await openUserDatabase(services);
      return { userDatabase, storedSettings: await loadSettings(userDatabase) };
    },
  });
  const isLoading = startup.isPending || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.isError) {
    return (
      <AppearanceProvider theme="system">
        <CenteredScreen>
          {isDamagedDatabaseError(startup.error) ? (
            <DamagedDataState onRecovered={startup.refetch} />
          ) : (
            <ErrorState
              title="Your saved data didn’t open"
              error={startup.error}
              onRetry={() => void startup.refetch()}
            />
          )}
        </CenteredScreen>
      </AppearanceProvider>
    );
  }
  return (
    <UserDatabaseContext value={startup.data.userDatabase}>
      <SettingsProvider storedSettings={startup.data.storedSettings}>{children}</SettingsProvider>
    </UserDatabaseContext>
  );
}
