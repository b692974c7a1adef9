module.exports = {
  dependencies: {
    // Apple sign-in is offered on iOS only.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
  },
};
