module.exports = {
  dependencies: {
    // React Native Paper imports this font as a Metro asset, which expo-font loads.
    // Linking the package natively would ship a second 1.3 MB copy.
    '@react-native-vector-icons/material-design-icons': {
      platforms: { android: null, ios: null },
    },
  },
};
