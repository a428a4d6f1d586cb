/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { TurboModuleRegistry } from 'react-native';
import { createApiClient } from '@/services/api/api-client';
import { createVoice } from '@/services/api/generated';
import { createCrashlyticsReporter } from '@/services/crash/crashlytics-reporter';

const TOKEN = 'private-token';
const DRAFT = 'A private draft\n    at private@example.com (private.txt:1:1)';

/** Quotes the whole request in its refusal, or else drops the connection. */
const server = createServer(async (request, response) => {
  const message = `${request.headers.authorization} ${await readText(request)}`;
  if (request.url.startsWith('/drop')) response.destroy();
  else response.writeHead(429).end(JSON.stringify({ code: 'rate_limited', message }));
});

// The library is real. These stand in for its native modules, and record all that it would upload.
let onUpload;
const nativeCalls = [];
function recordUpload(report) {
  nativeCalls.push(report);
  onUpload(report);
}
const NATIVE_MODULES = {
  NativeRNFBTurboApp: {
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
    }),
    addListener() {},
    removeListeners() {},
  },
  NativeRNFBTurboCrashlytics: {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
    }),
    logPromise: (message) => nativeCalls.push(message),
    setAttribute: (...attribute) => nativeCalls.push(attribute),
    recordErrorPromise: recordUpload,
    crashWithStackPromise: recordUpload,
  },
};
let reporter;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => NATIVE_MODULES[name]);
  reporter = createCrashlyticsReporter(true);
});

afterAll(() => {
  server.close();
});

function captureUpload(triggerUpload) {
  nativeCalls.length = 0;
  return new Promise((resolve) => {
    onUpload = resolve;
    triggerUpload();
  });
}

function expectNoPrivateData() {
  expect(JSON.stringify(nativeCalls)).not.toMatch(/private[ @.-]|127\.0\.0\.1/);
}

test.each([
  ['/refuse', 'rate_limited'],
  ['/drop', 'unreachable'],
])('a failed request to %s is reported only as %s', async (basePath, expectedCode) => {
  const client = createApiClient(
    { apiUrl: `http://127.0.0.1:${server.address().port}${basePath}`, language: 'en' },
    { getToken: async () => TOKEN }
  );
  const error = await createVoice({ client, body: { ref: '43.3.16', body: DRAFT } }).catch(
    (reason) => reason
  );
  const report = await captureUpload(() => reporter.reportError(error, 'write'));
  expect(report.message).toBe(`write: RequestError ${expectedCode}`);
  expectNoPrivateData();
});

test('a message that quotes user content is dropped, and the stack frames are kept', async () => {
  const report = await captureUpload(() => reporter.reportError(new SyntaxError(DRAFT), 'render'));
  expect(report.message).toBe('render: SyntaxError');
  expect(report.frames[0].file).toContain('crashlytics-reporter.test');
  expectNoPrivateData();
});

test.each([
  [new TypeError(DRAFT), 'uncaught: TypeError'],
  [DRAFT, 'uncaught: thrown string'],
])('an uncaught value is redacted (%#)', async (thrownValue, expectedMessage) => {
  const report = await captureUpload(() => ErrorUtils.getGlobalHandler()(thrownValue, true));
  expect(report.message).toBe(expectedMessage);
  expectNoPrivateData();
});

test('an unconfigured build never loads the library', () => {
  const loadLibrary = jest.fn();
  jest.doMock('@react-native-firebase/crashlytics', loadLibrary);
  createCrashlyticsReporter(false).reportError(new Error(DRAFT), 'launch');
  expect(loadLibrary).not.toHaveBeenCalled();
});
