import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError, pickPhoto } from './photo-picker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: 'file:///original.heic' }] })),
  requestCameraPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
}));

/** `byteCounts` are the sizes of successive encodings. Returns the mock of `resize`. */
function mockImage(width: number, height: number, byteCounts = [1000]) {
  async function saveAsync() {
    const byteCount = byteCounts.shift();
    return { uri: `file:///${byteCount}.jpg`, base64: Buffer.alloc(byteCount).toString('base64') };
  }
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  const resize = jest.fn().mockReturnThis();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync, resize, release: jest.fn() });
  return resize;
}

test.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [2048, 600, []],
])('resizes a %i x %i photo with %j', async (width, height, expectedSizes) => {
  const resize = mockImage(width, height);

  await pickPhoto('library');

  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('encodes again until the photo fits in 3 MB', async () => {
  mockImage(2048, 2048, [3_000_001, 3_000_000]);

  expect(await pickPhoto('library')).toBe('file:///3000000.jpg');
});

test('returns null when the user cancels', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toBeNull();
});

test('reports a denied camera permission', async () => {
  await expect(pickPhoto('camera')).rejects.toThrow(CameraPermissionError);
});
