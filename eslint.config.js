const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The layers of src/, lowest first. A directory imports only from its own and lower layers. */
const LAYERS = [
  ['music'],
  ['analysis'],
  ['services'],
  ['take', 'records', 'sync'],
  ['theme', 'i18n', 'model', 'components', 'charts', 'export', 'navigation'],
  ['screens'],
];
const PURE_DIRECTORIES = ['music', 'analysis'];

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'structuredClone',
];
const BROWSER_GLOBALS = ['document', 'localStorage', 'window'];
const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

function banDirectories(directories, message) {
  return { regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`, message };
}

const DEVICE_BAN = banDirectories(['device'], 'Only index.js imports src/device.');
const TOOLING_BAN = {
  regex: '^(\\.\\./)+(dev|test|scripts)/|^(react-native-web|react-dom)(/|$)|^node:',
  message: 'The app imports nothing from dev/, test/, scripts/, Node or the web platform.',
};
const REACT_BAN = {
  regex: '^react$|^react/|react-native|^@react-navigation/',
  message: 'This directory is pure TypeScript: it imports neither React nor React Native.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function createLayerConfig(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const patterns = [DEVICE_BAN, TOOLING_BAN];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${higherDirectories.join('|')})(/|$)`,
      message: `src/${directory} imports no higher layer; see docs/architecture.md.`,
    });
  }
  if (PURE_DIRECTORIES.includes(directory)) {
    patterns.push(REACT_BAN);
  }
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(...patterns),
  };
}

const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(white|black)$|\b(rgb|hsl)a?\(/i`;
const COLOR_BAN = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Take colours from src/theme.',
};
const WEB_PLATFORM_BAN = {
  selector: [
    'BinaryExpression > Literal[value="web"]',
    'SwitchCase > Literal[value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
  ].join(', '),
  message: 'The app does not test for the web platform; adapt the preview in dev/ instead.',
};

module.exports = [
  { ignores: ['android/', 'build/', 'coverage/', 'ios/', 'server/', '**/*.generated.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{dev,scripts,test}/**'],
    rules: restrictImports(DEVICE_BAN),
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_BAN, TOOLING_BAN),
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({ name, message: 'Hermes lacks it.' })),
        ...BROWSER_GLOBALS.map(name => ({ name, message: 'The app runs on phones.' })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        ...INTL_MEMBERS_MISSING_IN_HERMES.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-syntax': ['error', WEB_PLATFORM_BAN, COLOR_BAN],
    },
  },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => createLayerConfig(directory, layerIndex)),
  ),
  {
    // The navigators register the screens.
    files: ['src/navigation/*Navigator.tsx'],
    rules: restrictImports(DEVICE_BAN, TOOLING_BAN),
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', WEB_PLATFORM_BAN] },
  },
];
