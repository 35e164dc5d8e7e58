import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo } from 'react';
import { Uniwind, useUniwind } from 'uniwind';
import { useStore } from 'zustand';
import { useApp, useSession } from '../../hooks/use-app';
import { useDeviceEvents } from '../../hooks/use-device-events';
import { useThemeColor } from '../../theme/use-theme-color';

function useNavigationTheme() {
  const appearance = useStore(useApp().preferences, (state) => state.appearance);
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);

  const baseTheme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useThemeColor('background');
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

export function RootLayout() {
  const isSignedIn = useSession((state) => state.account !== null);
  const theme = useNavigationTheme();
  useDeviceEvents();

  // A route whose guard fails falls back to the first screen, which redirects.
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
