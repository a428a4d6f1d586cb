/* global __dirname */
const { findFirebaseFiles } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: findFirebaseFiles(__dirname)
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
