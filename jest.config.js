const ESM_PACKAGE_PREFIXES = [
  '@formatjs',
  '@lodev09',
  '@shopify',
  '@?expo',
  '@?react-native',
  '@?tamagui',
  'jest-expo',
  'kdbush',
  'lucide',
  'standard-navigation',
  'supercluster',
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
  // Tests without JSX touch nothing platform-specific, so one preset is enough for them.
  projects: [createProject('ios', ['**/*.test.ts?(x)']), createProject('android', ['**/*.test.tsx'])],
};
