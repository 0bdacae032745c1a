import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '@/lib/settings/settings';
import { COLORS_BY_SCHEME, ColorSchemeContext } from '@/theme';

type Props = { theme: Settings['theme']; children: ReactNode };

export function AppearanceProvider({ theme, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { background } = COLORS_BY_SCHEME[scheme];
  const navigationTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ColorSchemeContext value={scheme}>
      <ThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
