import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app-root';
import { storelessBilling } from '@/services/device/billing';
import type { Services } from '@/services/services';

/** Each set of services is imported only on its own platform, because importing the other one crashes. */
async function loadServices(): Promise<Services> {
  const platformServices =
    Platform.OS === 'web'
      ? await (await import('./browser/browser-services')).createBrowserServices()
      : (await import('@/services/device/device-services')).deviceServices;
  return { ...platformServices, billing: storelessBilling };
}

const servicesPromise = loadServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

export function DevRoot() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
