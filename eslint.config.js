import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

const SOURCE_DIRECTORY = `${import.meta.dirname}/app/src`;
const LAYERS = ['navigation', 'screens', 'components', 'store', 'api', 'services', 'theme', 'i18n'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `${SOURCE_DIRECTORY}/${upperLayer}`),
  message: `Imports run down the layers: ${LAYERS.join(' > ')}.`,
}));

const featureZones = readdirSync(`${SOURCE_DIRECTORY}/screens`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `${SOURCE_DIRECTORY}/screens/${name}`,
    from: `${SOURCE_DIRECTORY}/screens`,
    except: [name, 'routes.ts'],
    message: 'Move code that features share to components/.',
  }));

const productionZone = {
  target: SOURCE_DIRECTORY,
  from: `${import.meta.dirname}/dev`,
  message: 'The dev entry point passes its replacements to <App>.',
};

export default defineConfig([
  globalIgnores(['api', '**/dist', '**/.expo', 'app/src/api/generated*.ts']),
  expoConfig,
  // Expo's TypeScript settings omit the extension of the Node scripts.
  { ...expoConfig.find(({ files }) => files?.includes('**/*.ts')), files: ['**/*.mts'] },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    // Playwright's fixture callback `use` is not React's `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
