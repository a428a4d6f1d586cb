import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLine, writeWorks } from '@/__tests__/support/commentary-directory';
import { startTestServer } from '@/__tests__/support/test-server';

let app;

beforeAll(async () => {
  app = await startTestServer();
});
afterAll(() => app.stop());

/** Passes `directory` as a relative path. The mirror and the git host have no archives. */
function runImportCommand(directory) {
  const args = ['server/admin/main.ts', 'import-commentary', path.basename(directory)];
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...args], {
    env: {
      ...process.env,
      INIT_CWD: path.dirname(directory),
      DATABASE_URL: app.databaseUrl,
      CONTENT_MIRROR: directory,
      CONTENT_GIT_URL: directory,
      CONTENT_REQUIRE_ALL: '',
    },
  });
}

test("adds a directory's work to the standard ones", async () => {
  await runImportCommand(writeWorks({ sample: [createLine(16)] }));
  const { body } = await app.anonymous.get('/study?ref=43.3.16');
  expect(body.items.map((entry) => entry.sourceId)).toEqual(
    expect.arrayContaining(['sample', 'henry-concise'])
  );
});

test('exits with 1 and names a bad line', async () => {
  const directory = writeWorks({ sample: [createLine(16), createLine(99)] });
  await expect(runImportCommand(directory)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/Nothing was imported: .*sample\.jsonl:2: JHN 3:99 does not/),
  });
});
