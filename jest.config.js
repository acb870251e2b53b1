const ESM_PACKAGE_PREFIXES = [
  '@formatjs',
  '@lodev09',
  '@shopify',
  '@?expo',
  '@?react-native',
  '@tamagui',
  'jest-expo',
  'kdbush',
  'lucide',
  'standard-navigation',
  'supercluster',
];

/** The tests that also run as Android: those of the main screens, and of code that differs by platform. */
const ANDROID_TESTS = [
  '**/{catalog,collection,device,map,navigation,nearby,place,saved,share}/*.test.tsx',
  '**/{google-sign-in,log-visit-screen,photo-field,subscription-screen}.test.tsx',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test-support'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test-support/setup.ts'],
  };
}

module.exports = {
  // The first screen test of a cold run transforms the whole app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [createProject('ios', ['**/*.test.ts?(x)']), createProject('android', ANDROID_TESTS)],
};
