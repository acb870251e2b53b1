import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

function introspectConfig(apiUrl) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', APP_VARIANT: '', EXPO_PUBLIC_API_URL: apiUrl };
  return spawnSync('expo config --type introspect --json', { env, shell: true, encoding: 'utf8' });
}

const config = JSON.parse(introspectConfig('https://api.vikha.example').stdout);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

test('iOS asks only for the camera, photos and location while in use', () => {
  // expo-dev-client's own build phase removes its local network entry from release builds.
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  assert.deepEqual(keys.sort(), IOS_PERMISSION_KEYS);
});

test('every iOS permission has a text in both languages', () => {
  for (const language of ['en', 'uk'])
    assert.deepEqual(Object.keys(config.locales[language].ios).sort(), IOS_PERMISSION_KEYS);
});

test('the Android manifest has no background location, microphone or overlay permission', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(names.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('neither platform allows cleartext traffic', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
  assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], undefined);
});

for (const apiUrl of ['', 'http://api.vikha.example']) {
  test(`a production build refuses the API address "${apiUrl}"`, () => {
    const { status, stderr } = introspectConfig(apiUrl);

    assert.equal(status, 1);
    assert.match(stderr, /EXPO_PUBLIC_API_URL must be the server's https:\/\/ address/);
  });
}
