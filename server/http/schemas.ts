import { z } from 'zod';
import { isKnownRef } from '@/lib/bible/canon';
import { findTextProblem, normalizeUserText, type TextProblem } from '@/lib/text/user-text';

// A decomposed character is at most four BMP code points, or three astral ones.
const MAX_CODE_UNITS_PER_CHARACTER = 6;

export const timestampSchema = z.iso.datetime({ offset: true });

export const refSchema = z.string().refine(isKnownRef, 'is not the ref of an existing verse');

/** A query parameter of comma-separated refs. Parses to an array without duplicates. */
export function createRefListSchema(maxCount: number) {
  return z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(z.string()).max(maxCount))
    .pipe(z.array(refSchema));
}

/**
 * A string that can normalize to `maxLength` characters. Normalizing a run of combining marks takes
 * quadratic time, so a longer one is rejected before any later check runs.
 */
export function createBoundedStringSchema(maxLength: number, message: string) {
  const maxCodeUnits = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  return z.string().refine((text) => text.trim().length <= maxCodeUnits, { message, abort: true });
}

/** Required user text of at most `maxLength` characters. Parses to its normalized form. */
export function createUserTextSchema(maxLength: number) {
  const messages: Record<TextProblem, string> = {
    empty: 'must not be empty',
    too_long: `must have at most ${maxLength} characters`,
    invalid_character: 'must not contain NUL or a lone surrogate',
  };
  return createBoundedStringSchema(maxLength, messages.too_long)
    .overwrite(normalizeUserText)
    .superRefine((text, context) => {
      const problem = findTextProblem(text, maxLength);
      if (problem) context.addIssue({ code: 'custom', message: messages[problem] });
    });
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idParamsSchema = z.object({ id: z.guid() });

export const NO_CONTENT = { 204: z.null() };
