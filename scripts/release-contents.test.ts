// Exports both production bundles and checks what they and the production binary are made of.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { before, test } from 'node:test';

import { buildServerBinaries, getServerBinaryPath } from './server-binaries';

const MAX_BUNDLE_BYTES = 7_000_000;

function getBundlePath(platform) {
  return `dist/${JSON.parse(readFileSync('dist/metadata.json', 'utf8')).fileMetadata[platform].bundle}`;
}

before(() => {
  buildServerBinaries();
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.vikha.example' };
  execSync('expo export --platform ios --platform android --source-maps --output-dir dist', { env });
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds nothing from a dev or test directory`, () => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
    const projectSources = sources.filter((source) => !source.includes('node_modules'));

    assert.ok(projectSources.some((source) => source.endsWith('src/app-root.tsx')));
    assert.deepEqual(
      projectSources.filter((source) => /(^|\/)(dev|e2e|test-support)\/|\.test\./.test(source)),
      [],
    );
  });

  test(`the ${platform} Hermes bundle is at most 7 MB`, (context) => {
    const { size } = statSync(getBundlePath(platform));
    context.diagnostic(`${size} bytes`);

    assert.ok(size <= MAX_BUNDLE_BYTES, `The bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  });
}

test('the production binary holds nothing from the dev crate', () => {
  const markers = ['vikha_dev', 's3s_fs', '/dev/sessions'];
  const listMarkers = (binaryName) => {
    const binary = readFileSync(getServerBinaryPath(binaryName));
    return markers.filter((marker) => binary.includes(marker));
  };

  assert.deepEqual(listMarkers('vikha-dev'), markers);
  assert.deepEqual(listMarkers('vikha-server'), []);
});
