import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { shareExport } from './exports';
import type { Services } from './services';

const IMAGE_WIDTH_PX = 1080;
const IMAGE_HEIGHT_PX = 1440;
export const IMAGE_ASPECT_RATIO = IMAGE_WIDTH_PX / IMAGE_HEIGHT_PX;

/** The width in dp at which a view has the image's resolution, so that its capture needs no resampling. */
export function getCaptureViewWidth(): number {
  return IMAGE_WIDTH_PX / PixelRatio.get();
}

function captureImage(viewRef: RefObject<View | null>): Promise<string> {
  // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    width: IMAGE_WIDTH_PX / pixelsPerUnit,
    height: IMAGE_HEIGHT_PX / pixelsPerUnit,
  });
}

/** Opens the share sheet with a 1080 x 1440 picture of the view in `viewRef`. */
export function shareViewImage(services: Services, viewRef: RefObject<View | null>): Promise<void> {
  return shareExport(services, {
    fileName: 'vikha-passport.png',
    mimeType: 'image/png',
    async writeFile(path) {
      const captureUri = await captureImage(viewRef);
      await services.files.copyFile(captureUri, path).finally(() => releaseCapture(captureUri));
    },
  });
}
