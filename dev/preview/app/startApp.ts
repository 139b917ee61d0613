import type { CanvasKit } from 'canvaskit-wasm';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { BackHandler } from 'react-native';
import { readOptions } from '../options';
import { applyFontScale } from './fontScale';
import { createPreviewDevice } from './previewDevice';

/** Defined by the canvaskit.js script of index.html. */
declare function CanvasKitInit(): Promise<CanvasKit>;

export async function startApp(): Promise<void> {
  document.documentElement.className = 'app-page';
  const [options, canvasKit] = await Promise.all([
    readOptions(),
    CanvasKitInit(),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  applyFontScale(options.fontScale);
  // A browser has no Android back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });
  const device = await createPreviewDevice(options, window.ambitusTestSetup);

  // Skia reads this global when it is first imported, so the app is required only afterwards.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const { App }: typeof import('../../../src/App') = require('../../../src/App');

  createRoot(document.getElementById('root')!).render(
    createElement(App, { services: device.services }),
  );
  window.ambitusDevice = device;
}
