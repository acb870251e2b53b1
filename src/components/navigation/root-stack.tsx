import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

import { ToastHost } from '@/components/ui/toast-host';
import { useColors, useIsDark } from '@/hooks/use-colors';
import { useSignInOnExpiry } from '@/hooks/use-sign-in-on-expiry';

const MODAL_ROUTES = ['sign-in', 'auth/callback', 'log-visit', 'paywall'];

function RootStatusBar() {
  const isDark = useIsDark();
  const isModalOpen = MODAL_ROUTES.includes(useSegments().join('/'));
  // iOS darkens the area above a modal in either appearance.
  const hasDarkBackground = isDark || (isModalOpen && Platform.OS === 'ios');
  return <StatusBar style={hasDarkBackground ? 'light' : 'dark'} />;
}

export function RootStack() {
  const isDark = useIsDark();
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useSignInOnExpiry();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <RootStatusBar />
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
