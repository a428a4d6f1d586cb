import { z } from 'zod';
import { POST_STATUSES, type Prayer, type Voice } from '@/lib/community/posts';
import { TEXT_LIMITS } from '@/lib/text/user-text';
import { createUserTextSchema, timestampSchema } from '@/server/http/schemas';

const postShape = {
  id: z.string(),
  nameShown: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  isMine: z.boolean(),
  status: z.enum(POST_STATUSES),
};

export const voiceSchema = z
  .object({ ...postShape, ref: z.string() })
  .meta({ id: 'Voice' }) satisfies z.ZodType<Voice>;

export const prayedSchema = z.object({ prayedCount: z.int(), hasPrayed: z.boolean() });

export const prayerSchema = z
  .object({ ...postShape, ...prayedSchema.shape, isAnswered: z.boolean() })
  .meta({ id: 'Prayer' }) satisfies z.ZodType<Prayer>;

export const newPostSchema = z.object({
  id: z.guid(),
  body: createUserTextSchema(TEXT_LIMITS.post),
});

/** An empty `cursor` asks for the first page, like an absent one. */
export function createCursorSchema(pattern: RegExp) {
  return z
    .string()
    .refine((cursor) => cursor === '' || pattern.test(cursor), 'is not a nextCursor of this list')
    .optional();
}

export const postPageQuerySchema = z.object({ cursor: createCursorSchema(/^\d{1,15}$/) });
