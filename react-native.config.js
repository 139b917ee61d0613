module.exports = {
  dependencies: {
    // Used only by src/device/fileExporter.android.ts.
    'react-native-file-access': { platforms: { ios: null } },
  },
};
