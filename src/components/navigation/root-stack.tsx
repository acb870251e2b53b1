import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/components/ui/toast-host';
import { useColors, useIsDark } from '@/hooks/use-colors';
import { useSessionEffects } from '@/hooks/use-session-effects';

const MODAL_ROUTES = ['sign-in', 'auth/callback', 'log-visit', 'paywall'];

export function RootStack() {
  const isDark = useIsDark();
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useSessionEffects();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // On iOS an explicit 'card' would open behind a modal that is already showing.
          presentation: MODAL_ROUTES.includes(route.name) ? 'modal' : undefined,
        })}
      />
      <ToastHost />
    </ThemeProvider>
  );
}
