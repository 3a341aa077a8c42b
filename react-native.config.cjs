module.exports = {
  dependencies: {
    // This package bundles ML Kit, which uploads usage metrics. iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
