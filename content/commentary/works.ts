import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { wrapError } from '@/content/archives/wrap-error';
import standardManifest from '@/content/commentary.json';
import {
  createIntegerSchema,
  createTextSchema,
  decodeUtf8,
  parseJson,
  parseRecord,
} from './json-input';
import { collapseWhiteSpace } from './note';
import { VERSIFICATIONS } from './verse-range';

const MANIFEST_NAME = 'sources.json';
const MANIFEST_FORM = 'a JSON array of one or more works';
const CONTENT_DIRECTORY = path.resolve(__dirname, '..');

/** Reads an absent, null or empty value as null. */
function createOptionalSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => value || null, schema.nullable()).default(null);
}

const labelSchema = createTextSchema(200).overwrite(collapseWhiteSpace);
const paragraphSchema = createTextSchema(2000).overwrite(collapseWhiteSpace);

const digitalSourceSchema = z.object(
  {
    name: createOptionalSchema(labelSchema),
    repo: createOptionalSchema(labelSchema),
    // The app opens this link, so no other scheme is accepted.
    url: createOptionalSchema(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' })),
  },
  'must be an object with "name" and "url"'
);

const jsonlWorkSchema = z.object(
  {
    id: z
      .string('must be text')
      .trim()
      .toLowerCase()
      .regex(/^[a-z\d][\w-]{0,63}$/, 'must be 1 to 64 letters, digits, hyphens or underscores'),
    author: labelSchema,
    work: labelSchema,
    tradition: createTextSchema(60).overwrite(collapseWhiteSpace),
    year: createIntegerSchema(1, 9999),
    published: createOptionalSchema(labelSchema),
    citation: paragraphSchema,
    digitalSource: createOptionalSchema(digitalSourceSchema),
    licence: createOptionalSchema(paragraphSchema),
    retrievedAt: z.string('must be text').trim().pipe(z.iso.date('must be a date as YYYY-MM-DD')),
    versification: z.enum(VERSIFICATIONS, 'must be "eng" or "vul"').default('eng'),
    format: z.literal('jsonl', 'must be "jsonl"').default('jsonl'),
    file: z.string('must be text').trim().min(1, 'is empty'),
  },
  'expected a JSON object'
);

const pinnedWorkSchema = jsonlWorkSchema.extend({
  format: z.enum(['usfm-footnotes', 'markdown-pages']),
  digitalSource: digitalSourceSchema.extend({
    repo: z.string(),
    commit: z.string(),
    pathspec: z.array(z.string()),
  }),
  contentSha256: z.string(),
});

export type PinnedWork = z.infer<typeof pinnedWorkSchema>;
/** The `file` of a JSON Lines work is an absolute path. */
export type Work = z.infer<typeof jsonlWorkSchema> | PinnedWork;

function parseJsonlWork(record: unknown, directory: string): Work {
  const work = parseRecord(jsonlWorkSchema, record);
  const file = path.resolve(directory, work.file);
  if (!existsSync(file)) throw new Error(`"file" names ${file}, which does not exist`);
  return { ...work, file };
}

/** The built-in and pinned works of content/commentary.json. */
export function listStandardWorks(): Work[] {
  return standardManifest.map((record) =>
    record.format === 'jsonl'
      ? parseJsonlWork(record, CONTENT_DIRECTORY)
      : parseRecord(pinnedWorkSchema, record)
  );
}

async function readManifest(manifestPath: string): Promise<unknown[]> {
  if (!existsSync(manifestPath)) {
    throw new Error(`${path.dirname(manifestPath)} is not a directory with a ${MANIFEST_NAME}`);
  }
  try {
    const records = parseJson(decodeUtf8(await readFile(manifestPath)), MANIFEST_FORM);
    if (Array.isArray(records) && records.length > 0) return records;
    throw new Error(`expected ${MANIFEST_FORM}`);
  } catch (error) {
    throw wrapError(manifestPath, error);
  }
}

/** Reads the works that an operator lists in `directory`/sources.json. */
export async function listDirectoryWorks(directory: string): Promise<Work[]> {
  const manifestPath = path.resolve(directory, MANIFEST_NAME);
  const usedIds = new Set(standardManifest.map(({ id }) => id));
  return (await readManifest(manifestPath)).map((record, index) => {
    try {
      const work = parseJsonlWork(record, directory);
      if (usedIds.has(work.id)) throw new Error(`another work has the id "${work.id}"`);
      usedIds.add(work.id);
      return work;
    } catch (error) {
      throw wrapError(`${manifestPath}: work ${index + 1}`, error);
    }
  });
}
