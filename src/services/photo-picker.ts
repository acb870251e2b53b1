import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PX = 2048;
const MAX_BYTE_COUNT = 3_000_000;
const JPEG_QUALITIES = [0.85, 0.6, 0.3];

export type PhotoSource = 'camera' | 'library';

export class CameraPermissionError extends Error {}

/** The manipulator applies the EXIF orientation on load, so the size is read from its result, not from the picker. */
async function renderWithinMaxEdge(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_EDGE_PX) return original;
    const resized = await context
      .resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX })
      .renderAsync();
    original.release();
    return resized;
  } finally {
    context.release();
  }
}

/** Writes an upright JPEG within the size limits into the cache directory, and returns its URI. */
async function compressPhoto(uri: string): Promise<string> {
  const image = await renderWithinMaxEdge(uri);
  try {
    for (const compress of JPEG_QUALITIES) {
      const { uri: jpegUri, base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      if ((base64.length * 3) / 4 <= MAX_BYTE_COUNT) return jpegUri;
    }
    throw new Error(`The photo exceeds ${MAX_BYTE_COUNT} bytes at every JPEG quality`);
  } finally {
    image.release();
  }
}

async function compressResult({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  return assets?.[0] ? compressPhoto(assets[0].uri) : null;
}

/** Returns the URI of a compressed photo, or null when the user cancels. The system's library needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'library') return compressResult(await ImagePicker.launchImageLibraryAsync());

  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError(`The camera permission has status ${status}`);
  return compressResult(await ImagePicker.launchCameraAsync());
}

/** Returns the photo of a `pickPhoto` call during which Android killed the app, if there is one. */
export async function recoverPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return null;
  if ('code' in result) throw new Error(`The image picker failed with code ${result.code}`);
  return compressResult(result);
}
