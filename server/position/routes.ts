import { z } from 'zod';
import { TRANSLATION_IDS } from '@/lib/bible/translations';
import { getSession } from '@/server/auth/access';
import { NO_CONTENT, timestampSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { isKnownLocation } from './known-location';
import { findPosition, saveNewestPosition } from './positions';

const positionShape = {
  translationId: z.enum(TRANSLATION_IDS),
  book: z.int(),
  chapter: z.int(),
  verse: z.int().min(1),
  updatedAt: timestampSchema,
};
const positionSchema = z.object(positionShape).meta({ id: 'SyncedPosition' });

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
