const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

/**
 * Returns undefined if Firebase is not configured. This file is JavaScript because autolinking
 * loads it through react-native.config.js.
 * @param {string} projectRoot
 */
function findFirebaseFiles(projectRoot) {
  const files = Object.values(FIREBASE_FILES);
  const missingFiles = files.filter((file) => !existsSync(path.join(projectRoot, file)));
  if (missingFiles.length === files.length) return undefined;
  if (missingFiles.length > 0) {
    throw new Error(`Firebase needs a file for each platform, but ${missingFiles[0]} is missing`);
  }
  return FIREBASE_FILES;
}

module.exports = { findFirebaseFiles };
