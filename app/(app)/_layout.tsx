import { Redirect, Stack } from 'expo-router';

import { LibrarySetupScreen } from '@/components/app/LibrarySetupScreen';
import { useLibraryState } from '@/context/LibraryContext';
import { useSettings } from '@/context/SettingsContext';
import { useForegroundReminderSync } from '@/hooks/diary/useReminderSync';
import { usePremiumVerification } from '@/hooks/premium/usePremium';
import { useSafetyCopy } from '@/hooks/settings/useSafetyCopy';

export { RouteErrorScreen as ErrorBoundary } from '@/components/app/RouteErrorScreen';

/** A screen opened by a deep link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const { settings } = useSettings();
  const libraryState = useLibraryState();
  useForegroundReminderSync();
  usePremiumVerification();
  useSafetyCopy();

  if (!settings.disclaimerAccepted) return <Redirect href="/welcome" />;
  if (libraryState.status !== 'ready') return <LibrarySetupScreen state={libraryState} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
