import assert from 'node:assert/strict';
import path from 'node:path';
import { API_HOST } from './expo-cli';
import { assertFileContains, findInFile } from './project-files';

const APP_GROUP = '<string>group.app.wicklight</string>';

export function checkIosProject(directory: string): void {
  const infoPath = path.join(directory, 'Wicklight/Info.plist');
  assertFileContains(infoPath, [
    '<key>CFBundleURLSchemes</key><array><string>wicklight</string>',
    '<key>UIBackgroundModes</key><array><string>audio</string></array>',
    '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
  ]);
  // expo-dev-client removes this one from a release build.
  assert.deepEqual(findInFile(infoPath, /<key>(\w+)UsageDescription</g), ['NSLocalNetwork']);

  const entitlementsPath = path.join(directory, 'Wicklight/Wicklight.entitlements');
  assertFileContains(entitlementsPath, [`<string>webcredentials:${API_HOST}</string>`, APP_GROUP]);
  assert.deepEqual(findInFile(entitlementsPath, /<key>(.+?)</g), [
    'com.apple.developer.associated-domains',
    'com.apple.security.application-groups',
  ]);

  assertFileContains(path.join(directory, 'Wicklight.xcodeproj/project.pbxproj'), [
    'com.apple.product-type.app-extension',
    'app.wicklight.widgets',
  ]);
  const widgetDirectory = path.join(directory, 'ExpoWidgetsTarget');
  assertFileContains(path.join(widgetDirectory, 'ExpoWidgetsTarget.entitlements'), [APP_GROUP]);
  assertFileContains(path.join(widgetDirectory, 'DailyVerse.swift'), [
    '.systemMedium',
    '.accessoryRectangular',
  ]);
}
