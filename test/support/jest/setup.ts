import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { SCREEN_SIZES } from '../../../dev/preview/screenSizes';

jest.mock('@shopify/react-native-skia', () => require('./skiaMock').createSkiaMock());
// The native container needs Skia's native module; the plain one draws through CanvasKit.
jest.mock('@shopify/react-native-skia/lib/module/sksg/Container.native', () =>
  jest.requireActual('@shopify/react-native-skia/lib/module/sksg/Container.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The preset's window is 750 wide at 200% text, which would select the tablet layouts.
const phoneMetrics = { ...SCREEN_SIZES.phone, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneMetrics, screen: phoneMetrics });

// The drawer reads this deprecated export when it is imported, once per test file.
const { warn } = console;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) {
    warn(...args);
  }
};

// A test fails on console.error. One that expects an error replaces this implementation.
let loggedErrors: string[] = [];

beforeEach(() => {
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => loggedErrors.push(format(...args)));
});

afterEach(() => {
  if (loggedErrors.length > 0) {
    throw new Error(`console.error was called:\n${loggedErrors.join('\n')}`);
  }
});
