import { z } from 'zod';
import { convertToRefs } from '@/content/versification';
import { isKnownRef } from '@/lib/bible/canon';
import { TRANSLATION_IDS, TRANSLATIONS } from '@/lib/bible/translations';
import type { VerseLocation } from '@/lib/bible/verse';
import { getSession } from '@/server/auth/access';
import { NO_CONTENT, timestampSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { findPosition, saveNewestPosition } from './positions';

const positionShape = {
  translationId: z.enum(TRANSLATION_IDS),
  book: z.int(),
  chapter: z.int(),
  verse: z.int().min(1),
  updatedAt: timestampSchema,
};
const positionSchema = z.object(positionShape).meta({ id: 'SyncedPosition' });

function isKnownLocation({ translationId, ...address }: VerseLocation): boolean {
  if (!Number.isInteger(address.book)) return false;
  if (address.book < 1 || address.book > TRANSLATIONS[translationId].bookCount) return false;
  return convertToRefs(translationId, address).every(isKnownRef);
}

const pushSchema = z
  .object({ ...positionShape, sentAt: timestampSchema })
  .refine(isKnownLocation, 'book, chapter and verse do not name a verse of the translation');

export function registerPositionRoutes(server: Server, { database }: ServerContext): void {
  server.get(
    '/place',
    { schema: { operationId: 'getPosition', response: { 200: positionSchema, ...NO_CONTENT } } },
    async (request, reply) => {
      const position = await findPosition(database, getSession(request).account.id);
      return position ?? reply.status(204).send(null);
    }
  );

  server.put(
    '/place',
    { schema: { operationId: 'putPosition', body: pushSchema, response: { 200: positionSchema } } },
    async (request) => {
      const { updatedAt, sentAt, ...location } = request.body;
      // Both times are on the phone's clock, so their difference is free of its offset.
      const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(updatedAt));
      return saveNewestPosition(database, getSession(request).account.id, location, ageMs);
    }
  );
}
