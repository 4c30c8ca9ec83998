// Lint rules, including which folder may import which.
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const BASICS = ['utils', 'constants', 'config', 'locales', 'assets', 'domain'];

const MAY_IMPORT = {
  app: ['screens'],
  screens: ['components', 'hooks', 'stores', 'services', ...BASICS],
  components: ['hooks', 'utils', 'constants', 'domain'],
  hooks: ['stores', 'services', 'utils', 'constants', 'domain'],
  stores: ['services', 'constants', 'domain'],
  services: ['config', 'constants', 'locales', 'domain'],
  utils: ['domain'],
  constants: ['domain'],
  config: ['domain'],
  locales: ['domain'],
  domain: [],
  server: ['domain', 'locales', 'constants'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: [...Object.keys(MAY_IMPORT), 'tests', 'bench', 'scripts']
    .filter((other) => other !== folder && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

const NODE_CODE = ['server/**', 'scripts/**', 'bench/**', 'tests/**', '*.js', '*.cjs'];

// Jest and Chromium have all of these, so nothing but this rule would catch them.
const message = 'Hermes, which runs the phone app, lacks it.';
const NOT_IN_HERMES = [
  ...['supportedValuesOf', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message,
  })),
  { property: 'toSorted', message },
];

export default [
  { ignores: ['dist/', '.expo/', 'ios/', 'android/'] },
  js.configs.recommended,
  ...expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The plugin's resolver cannot read a package's "exports"; Node and Metro report a wrong package.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: NODE_CODE, rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] } },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(?!\\.|zod$|date-fns|@date-fns/)' }] }],
    },
  },
  { files: NODE_CODE, languageOptions: { globals: globals.node } },
  { files: ['tests/native/**'], languageOptions: { globals: globals.jest } },
  { files: ['server/check-in/page/browser/**'], languageOptions: { globals: globals.browser } },
];
