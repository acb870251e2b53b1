import type { Services } from '../services';
import { storelessBilling } from './billing';
import { deviceDialogs } from './dialogs';
import { deviceFileStorage } from './file-storage';
import { GoogleMapView } from './google-map-view';
import { deviceSecureStorage } from './secure-storage';
import { deviceSharing } from './sharing';

export const deviceServices: Services = {
  billing: storelessBilling,
  dialogs: deviceDialogs,
  files: deviceFileStorage,
  MapView: GoogleMapView,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
};
