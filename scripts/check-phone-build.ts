import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './check-phone-build/android-project';
import { checkBundles } from './check-phone-build/bundles';
import { exportBundles, generateNativeProjects } from './check-phone-build/expo-cli';
import { checkIosProject } from './check-phone-build/ios-project';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wicklight-phone-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  generateNativeProjects(projectDirectory);
  checkIosProject(path.join(projectDirectory, 'ios'));
  checkAndroidProject(path.join(projectDirectory, 'android'));
  console.log('The native projects have the expected links, audio, widgets and permissions.');

  const exportDirectory = path.join(temporaryDirectory, 'export');
  exportBundles(exportDirectory);
  checkBundles(exportDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
