import { readFileSync } from 'node:fs';
import type * as SkiaModule from '@shopify/react-native-skia';

const SOURCE_DIRECTORY = '@shopify/react-native-skia/lib/module';

/**
 * Skia's own mock, which runs on CanvasKit, with the asset hooks and offscreen drawing that it
 * replaces by no-ops restored. A `Canvas` on screen is a plain View.
 */
export function createSkiaMock(): typeof SkiaModule {
  const { Mock } = jest.requireActual(`${SOURCE_DIRECTORY}/mock`);
  const mock: typeof SkiaModule = Mock(Reflect.get(globalThis, 'CanvasKit'));
  const { Data } = mock.Skia;
  Data.fromURI = async filePath => Data.fromBytes(new Uint8Array(readFileSync(filePath)));
  return {
    ...mock,
    ...jest.requireActual(`${SOURCE_DIRECTORY}/skia/core`),
    ...jest.requireActual(`${SOURCE_DIRECTORY}/renderer/Offscreen`),
  };
}
