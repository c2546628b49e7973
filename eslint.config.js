import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// A layer may import only the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['Components'],
  ['hooks', 'stores'],
  ['services', 'theme'],
  ['tools'],
  ['typesetting'],
  ['math'],
];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
}));

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['src/{tools,typesetting,math}/**/*.js'],
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@/|@content/|react|expo)',
              message: 'This layer runs in plain Node: use relative paths, and no React or Expo.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.test.{js,jsx}', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.{js,cjs}', '{benchmark,e2e,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
]);
