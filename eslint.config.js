import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** The app's layers. Each may import only from those after it. */
const APP_LAYERS = ['app', 'components', 'stores', 'lib'];

const MAPLIBRE = {
  group: ['maplibre-gl', 'maplibre-gl/*', '@maplibre/*'],
  message: 'Only components/map/ imports MapLibre.',
};
const AXIOS = { group: ['axios'], message: 'Only the API client imports axios.' };
const PARENT = { group: ['../*'], message: 'Import through @/ instead.' };
const SERVER_CODE = {
  group: ['@breakfast/server', '@breakfast/region'],
  message: 'The app shares only @breakfast/contract with the server.',
};

function appImports(files, layer, libraries) {
  const earlierLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer)).map((name) => ({
    group: [`@/${name}/*`],
    message: `Imports run ${APP_LAYERS.join(' → ')}.`,
  }));
  const patterns = [...earlierLayers, ...libraries, PARENT, SERVER_CODE];
  return {
    files: [`apps/mobile/${files}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** The server's areas, in layers. Each may import only from earlier layers. */
const SERVER_LAYERS = [
  ['db', 'disk'],
  ['http', 'limits', 'accounts'],
  ['access', 'photos'],
  ['points', 'listings', 'broadcasts', 'reviews', 'reports', 'offers', 'friends'],
  ['rewards', 'discovery', 'tills', 'figures'],
  ['links', 'saved', 'push'],
  ['venues'],
  ['places', 'account-deletion', 'web-app'],
  ['demo', 'commands'],
];

/** The folders of these layers are one part each, and may use each other. */
const JOINED = ['db', 'http', 'demo'];

function serverImports(layer, index) {
  const closed = SERVER_LAYERS.slice(JOINED.includes(layer[0]) ? index + 1 : index).flat();
  const regex = `^(\\.\\./)+(${closed.join('|')})/`;
  const message = 'An area imports only from the earlier SERVER_LAYERS of eslint.config.js.';
  return {
    files: layer.map((area) => `apps/server/src/${area}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'test-results/',
    'apps/mobile/{ios,android,assets/region}/',
  ]),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile' } } },
    // The type check covers these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['apps/mobile/**/*.js'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['packages/contract/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['node:*', 'react*', '@breakfast/*'],
              message: 'Both sides run the contract.',
            },
          ],
        },
      ],
    },
  },
  SERVER_LAYERS.map(serverImports),
  APP_LAYERS.map((layer) => appImports(`${layer}/**`, layer, [MAPLIBRE, AXIOS])),
  appImports('components/map/**', 'components', [AXIOS]),
  appImports('lib/api/client.ts', 'lib', [MAPLIBRE]),
);
