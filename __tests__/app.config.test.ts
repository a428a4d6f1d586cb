import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import buildConfig from '@/app.config';

afterEach(() => vi.unstubAllEnvs());

function buildConfigWithFiles(...fileNames) {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'wicklight-config-'));
  onTestFinished(() => rmSync(projectRoot, { recursive: true }));
  for (const fileName of fileNames) writeFileSync(path.join(projectRoot, fileName), '');
  return buildConfig({ config: {}, projectRoot });
}

test('leaves Firebase out without its files', () => {
  const config = buildConfigWithFiles();
  expect(config.extra.hasFirebase).toBe(false);
  expect(JSON.stringify(config.plugins)).not.toContain('firebase');
});

test('adds Crashlytics with both Firebase files', () => {
  const config = buildConfigWithFiles('google-services.json', 'GoogleService-Info.plist');
  expect(config.extra.hasFirebase).toBe(true);
  expect(config.plugins).toContain('@react-native-firebase/crashlytics');
});

test('names the missing Firebase file when only one exists', () => {
  expect(() => buildConfigWithFiles('google-services.json')).toThrow('GoogleService-Info.plist');
});

test('normalizes the API URL and derives the passkey domain from it', () => {
  vi.stubEnv('WICKLIGHT_API_URL', 'https://API.wicklight.example/ ');
  const config = buildConfigWithFiles();
  expect(config.extra.apiUrl).toBe('https://api.wicklight.example');
  expect(config.ios.associatedDomains).toEqual(['webcredentials:api.wicklight.example']);
});

test.each(['api.wicklight.example', 'localhost:3000', 'https://wicklight.example/api'])(
  'refuses the API URL %s',
  (apiUrl) => {
    vi.stubEnv('WICKLIGHT_API_URL', apiUrl);
    expect(() => buildConfigWithFiles()).toThrow('WICKLIGHT_API_URL must be');
  }
);
