// JavaScriptCore only runs the native binding test on a computer, so it must not be linked into the apps.
module.exports = {
  dependencies: {
    '@react-native-community/javascriptcore': { platforms: { android: null, ios: null } },
  },
};
