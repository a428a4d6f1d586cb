import assert from 'node:assert/strict';
import path from 'node:path';
import { assertFileContains, findInFile } from './project-files';

const REQUESTED_PERMISSION = /<uses-permission (?![^>]*tools:node="remove")android:name="(.+?)"/g;

export function checkAndroidProject(directory: string): void {
  const getPath = (file: string) => path.join(directory, 'app/src/main', file);

  assertFileContains(getPath('AndroidManifest.xml'), [
    '<data android:scheme="wicklight"/>',
    'android:foregroundServiceType="mediaPlayback"',
    '<receiver android:name=".widget.DailyVerse"',
    'android:allowBackup="true"',
    'android:fullBackupContent="@xml/backup_rules"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  assert.deepEqual(findInFile(getPath('AndroidManifest.xml'), REQUESTED_PERMISSION), [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);

  assertFileContains(getPath('java/app/wicklight/widget/DailyVerse.java'), ['RNWidgetProvider']);
  assertFileContains(getPath('res/xml/widgetprovider_dailyverse.xml'), [
    'android:updatePeriodMillis="1800000"',
  ]);

  for (const file of ['res/xml/backup_rules.xml', 'res/xml/data_extraction_rules.xml']) {
    assert.deepEqual(
      new Set(findInFile(getPath(file), /<include .*path="(.+?)"/g)),
      new Set(['SQLite/reader.db', 'SQLite/reader.db-wal', 'RKStorage'])
    );
  }
}
