import { z } from 'zod';

const attributionShape = {
  author: z.string(),
  work: z.string(),
  tradition: z.string(),
  year: z.int(),
  citation: z.string(),
  retrievedAt: z.iso.date(),
};

export const studyEntrySchema = z
  .object({
    id: z.uuid(),
    sourceId: z.string(),
    ...attributionShape,
    startRef: z.string().describe('The first covered verse, in KJV numbering'),
    endRef: z.string().describe('The last covered verse, in KJV numbering'),
    body: z.string().describe('Plain text, with a blank line between paragraphs'),
  })
  .meta({ id: 'StudyEntry' });

export const studySourceSchema = z
  .object({
    id: z.string(),
    ...attributionShape,
    published: z.string().nullable(),
    digitalSource: z.object({ name: z.string(), url: z.string().nullable() }).nullable(),
    licence: z.string().nullable(),
    bookCount: z.int(),
    entryCount: z.int(),
    verseCount: z.int(),
  })
  .meta({ id: 'StudySource' });

export type StudyEntry = z.infer<typeof studyEntrySchema>;
export type StudySource = z.infer<typeof studySourceSchema>;
