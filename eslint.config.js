const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Forbids runtime imports that match `patterns`, on top of those forbidden everywhere in the product. */
function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>; the barrel adds megabytes to the bundle.',
          },
        ],
        patterns: [{ group: ['**/dev/**', ...patterns], allowTypeImports: true }],
      },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    'server',
    '.data',
    'screenshots',
    'test-results',
    'playwright-report',
    '**/.expo',
    '**/*.generated.ts',
  ]),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  { files: ['index.tsx', 'src/**/*.{ts,tsx}'], rules: restrictImports() },
  { files: ['src/{services,store}/**/*.ts'], rules: restrictImports('@/components/*', '@/hooks/*') },
  {
    files: ['src/lib/**/*.ts'],
    rules: restrictImports('react', 'react-native', '@/components/*', '@/hooks/*', '@/services/*', '@/store/*'),
  },
]);
