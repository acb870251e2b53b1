import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app-root';
import type { Services } from '@/services/services';

import { fakeBilling } from './billing/fake-billing';
import { DevPanel } from './panel/dev-panel';

/** Each set of services is imported only on its own platform, because importing the other one crashes. */
async function loadServices(): Promise<Services> {
  const platformServices =
    Platform.OS === 'web'
      ? await (await import('./browser/browser-services')).createBrowserServices()
      : (await import('@/services/device/device-services')).deviceServices;
  return { ...platformServices, billing: fakeBilling };
}

const servicesPromise = loadServices();

function DevApp() {
  return (
    <App services={use(servicesPromise)}>
      <DevPanel />
    </App>
  );
}

export function DevRoot() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
