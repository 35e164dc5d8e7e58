const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer of the app may import only from the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `mobile/src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `mobile/src/${upperLayer}`),
}));

const standInZone = {
  target: ['mobile/index.js', 'mobile/app', 'mobile/src', 'mobile/scripts', 'mobile/plugins'],
  from: 'dev',
  message: 'Only dev/ and tests may import stand-ins.',
};

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', '**/*.d.ts', 'playwright-report/']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside <Text> crashes the phone app.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [standInZone, ...layerZones] },
      ],
    },
  },
  {
    files: ['mobile/src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react*', 'axios', 'zustand*'] },
      ],
    },
  },
  {
    files: ['*.js', '**/*.mjs', '{mobile,dev}/*config.js', 'dev/*/**', 'e2e/**', 'mobile/tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
]);
