import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { TamaguiProvider } from '@tamagui/core';
import { PortalProvider } from '@tamagui/portal';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CatalogContext } from '@/hooks/use-catalog';
import { ServicesContext } from '@/hooks/use-services';
import { i18n, resolveLanguage } from '@/i18n/i18n';
import { indexCatalog } from '@/lib/catalog-index';
import { catalogQuery } from '@/services/content/content-queries';
import { queryClient } from '@/services/query-client';
import type { Services } from '@/services/services';
import { startApp, useAppStatus } from '@/services/start-app';
import { usePreferences } from '@/store/use-preferences';
import { palettes, tamaguiConfig } from '@/tamagui.config';

function CatalogProvider({ children }: { children: ReactNode }) {
  const { data } = useQuery(catalogQuery);
  return <CatalogContext value={data ? indexCatalog(data) : null}>{children}</CatalogContext>;
}

function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Applies the language and appearance that the user chose, or else the device's. */
function PreferencesProvider({ children }: { children: ReactNode }) {
  const { language: languagePreference, appearance } = usePreferences();
  const language = resolveLanguage(languagePreference, useLocales()[0]?.languageCode);
  const systemTheme =
    useSyncExternalStore(subscribeToColorScheme, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light';
  const theme = appearance === 'system' ? systemTheme : appearance;

  useEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => void setBackgroundColorAsync(palettes[theme].background), [theme]);
  // System dialogs and pickers follow the chosen appearance too.
  useEffect(() => Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance), [appearance]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={theme}>
      {children}
    </TamaguiProvider>
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const isStarted = useAppStatus((state) => state.isStarted);
  useLayoutEffect(() => startApp(services), [services]);
  if (!isStarted) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>
            <PreferencesProvider>
              <CatalogProvider>
                <PortalProvider shouldAddRootHost>
                  <TrueSheetProvider>{children}</TrueSheetProvider>
                </PortalProvider>
              </CatalogProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
