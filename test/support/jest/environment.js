const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** One instance serves every test file of a worker. */
let canvasKit;

/** React Native's environment, with the WebAssembly build of Skia. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= initializeCanvasKit());
  }
};
