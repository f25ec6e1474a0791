module.exports = {
  dependencies: {
    // A dependency of toastify-react-native. Expo resolves it to @expo/vector-icons, so its native
    // module and fonts would be unused.
    'react-native-vector-icons': { platforms: { android: null, ios: null } },
  },
};
