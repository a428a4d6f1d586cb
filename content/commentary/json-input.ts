import { z } from 'zod';
import { normalizeUserText } from '@/lib/text/user-text';
import { collapseWhiteSpace } from './note';

// Text copied from a web page can have only no-break spaces, and would then never wrap.
const TAB_OR_NO_BREAK_SPACE = /[\t\u00a0]/g;
const INVALID_CHARACTER = /[\p{Cc}\p{Cs}](?<!\n)/u;
// The decoder also removes a byte-order mark.
const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

export function decodeUtf8(bytes: Uint8Array): string {
  return utf8Decoder.decode(bytes);
}

/** Unlike JSON.parse, throws a one-line message that names the `expectedForm`. */
export function parseJson(text: string, expectedForm: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`expected ${expectedForm} (${collapseWhiteSpace(String(error))})`);
  }
}

/** Required text. Parses to its trimmed NFC form, with plain spaces and LF line ends. */
export function createTextSchema(maxLength: number) {
  return z
    .string('must be text')
    .overwrite((text) => normalizeUserText(text).replace(TAB_OR_NO_BREAK_SPACE, ' '))
    .min(1, 'is empty')
    .max(maxLength, `has more than ${maxLength} characters`)
    .refine((text) => !INVALID_CHARACTER.test(text), 'has a control character or a lone surrogate');
}

/** An integer, with or without quotes. */
export function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.preprocess(
    (value) => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int(message).min(min, message).max(max, message)
  );
}

/** Parses `record`, or throws an error that names every missing or invalid field. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: unknown
): z.infer<Schema> {
  const result = schema.safeParse(record, { reportInput: true });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, input, message }) => {
    if (path.length === 0) return message;
    const isMissing = input === undefined || input === null;
    return `"${path.join('.')}" ${isMissing ? 'is missing' : message}`;
  });
  throw new Error(problems.join('; '));
}
