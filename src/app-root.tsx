import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/components/app-providers';
import type { Services } from '@/services/services';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

/** `children` are drawn above every screen, inside the app's providers. */
export function App({ services, children }: { services: Services; children?: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Literata_400Regular,
    Literata_600SemiBold,
  });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
