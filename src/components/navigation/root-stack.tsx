import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/components/ui/toast-host';
import { useColors, useIsDark } from '@/hooks/use-colors';

const MODAL_ROUTES = ['sign-in', 'log-visit', 'paywall'];

export function RootStack() {
  const isDark = useIsDark();
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: MODAL_ROUTES.includes(route.name) ? 'modal' : 'card',
        })}
      />
      <ToastHost />
    </ThemeProvider>
  );
}
