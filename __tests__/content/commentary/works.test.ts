import { expect, test } from 'vitest';
import {
  createWorkRecord,
  writeDirectory,
  writeWorks,
} from '@/__tests__/support/commentary-directory';
import { listDirectoryWorks } from '@/content/commentary/works';

function listWorksWith(overrides) {
  return listDirectoryWorks(writeWorks({ sample: [] }, overrides));
}

function listManifestWorks(manifest) {
  return listDirectoryWorks(writeDirectory({ 'sources.json': manifest, 'sample.jsonl': '' }));
}

test.each(['id', 'author', 'work', 'tradition', 'year', 'citation', 'retrievedAt', 'file'])(
  'rejects a work without %s',
  async (field) => {
    await expect(listWorksWith({ [field]: undefined })).rejects.toThrow(
      `sources.json: work 1: "${field}" is missing`
    );
  }
);

test.each([
  [{ author: '  ' }, '"author" is empty'],
  [{ year: 'c. 1850' }, '"year" must be an integer'],
  [{ retrievedAt: '01/02/2027' }, '"retrievedAt" must be a date as YYYY-MM-DD'],
  [{ retrievedAt: '2027-02-30' }, '"retrievedAt" must be a date as YYYY-MM-DD'],
  [{ versification: 'lxx' }, '"versification" must be "eng" or "vul"'],
  [{ digitalSource: { url: 'javascript:void(0)' } }, '"digitalSource.url" must be an http(s) URL'],
  [{ file: 'absent.jsonl' }, 'absent.jsonl, which does not exist'],
  [{ id: 'wesley' }, 'another work has the id "wesley"'],
])('rejects %j', async (overrides, expectedMessage) => {
  await expect(listWorksWith(overrides)).rejects.toThrow(expectedMessage);
});

test.each([
  [{ year: '1850' }, { year: 1850 }],
  [{ tradition: ' Early\n  Church ' }, { tradition: 'Early Church' }],
  [{ licence: '' }, { licence: null }],
  [{}, { versification: 'eng', published: null, digitalSource: null }],
])('reads %j as %j', async (overrides, expected) => {
  expect(await listWorksWith(overrides)).toMatchObject([expected]);
});

test('reads a manifest with a byte-order mark', async () => {
  const manifest = `\ufeff${JSON.stringify([createWorkRecord('sample')])}`;
  expect(await listManifestWorks(manifest)).toMatchObject([{ id: 'sample' }]);
});

test('rejects an id that is listed twice', async () => {
  const manifest = JSON.stringify([createWorkRecord('sample'), createWorkRecord('sample')]);
  await expect(listManifestWorks(manifest)).rejects.toThrow('work 2: another work has the id');
});

test.each(['', '[{},]', '{}', '[]'])('names the manifest when it holds "%s"', async (manifest) => {
  await expect(listManifestWorks(manifest)).rejects.toThrow(/sources\.json: .*JSON/);
});

test('rejects a directory without a manifest', async () => {
  await expect(listDirectoryWorks(writeDirectory({}))).rejects.toThrow(
    'is not a directory with a sources.json'
  );
});
