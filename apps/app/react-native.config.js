module.exports = {
  dependencies: {
    // iOS signs in with Apple, so Google's native library is not linked there.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
