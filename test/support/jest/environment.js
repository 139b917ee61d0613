const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** One instance serves every test file of a worker. */
let canvasKit;

async function loadCanvasKit() {
  const instance = await initializeCanvasKit();
  // CanvasKit tests gradient colours with `instanceof Array`, which an array from the sandbox fails.
  const { MakeLinearGradient } = instance.Shader;
  instance.Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    MakeLinearGradient(start, end, Array.from(colors), ...options);
  return instance;
}

/** React Native's environment, with the WebAssembly build of Skia. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};
