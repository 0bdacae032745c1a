import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { RootProviders } from '@/components/app/RootProviders';

export { RouteErrorScreen as ErrorBoundary } from '@/components/app/RouteErrorScreen';

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <RootProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </RootProviders>
  );
}
