module.exports = {
  dependencies: {
    // ML Kit has no arm64 simulator build. iOS decodes QR codes itself, so only Android links it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
