import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppearanceProvider } from '@/context/AppearanceProvider';
import { ConfirmProvider } from '@/context/ConfirmContext';
import { LibraryProvider } from '@/context/LibraryContext';
import { QueryProvider } from '@/context/QueryProvider';
import { useSettings } from '@/context/SettingsContext';
import { ToastOutlet, ToastProvider } from '@/context/ToastContext';
import { UpdateProvider } from '@/context/UpdateContext';

import { UserDataProvider } from './UserDataProvider';

type Props = { children: ReactNode };

export function RootProviders({ children }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ToastProvider>
        <QueryProvider>
          <UserDataProvider>
            <LibraryProvider>
              <UpdateProvider>
                <OverlayProviders>{children}</OverlayProviders>
              </UpdateProvider>
            </LibraryProvider>
          </UserDataProvider>
        </QueryProvider>
      </ToastProvider>
    </GestureHandlerRootView>
  );
}

/** A sheet renders at BottomSheetModalProvider, so every context that it reads sits above that. */
function OverlayProviders({ children }: Props) {
  const { settings } = useSettings();
  return (
    <AppearanceProvider theme={settings.theme}>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ToastOutlet />
      </ConfirmProvider>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
