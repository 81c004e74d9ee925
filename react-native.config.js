module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit pod has no arm64 simulator slice.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
