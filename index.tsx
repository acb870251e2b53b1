import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import { deviceServices } from '@/services/device/device-services';

function Root() {
  return <App services={deviceServices} />;
}

registerRootComponent(Root);
