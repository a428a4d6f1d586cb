import fc from 'fast-check';

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
const longText = fc
  .constantFrom('a', '1', '1.1.1,', '\u0301\u0323')
  .map((unit) => `#${unit.repeat(1000)}`);

const VALUES_BY_TYPE = {
  null: fc.constant(null),
  boolean: fc.boolean(),
  integer: fc.oneof(fc.integer({ min: -1, max: 200 }), fc.maxSafeInteger()),
  fraction: fc.integer().map((integer) => integer + 0.5),
  string: anyText,
  array: fc.array(fc.jsonValue({ maxDepth: 1 })),
  object: fc.dictionary(fc.stringMatching(/^[a-z]{1,8}$/), fc.integer()),
};

export const unknownRef = fc.oneof(
  fc.constantFrom(
    '43.3.37',
    '43.22.1',
    '43.3.0',
    '76.1.1',
    '0.1.1',
    '43.3',
    '043.3.16',
    'John 3:16'
  ),
  fc.tuple(fc.nat(80), fc.nat(160), fc.integer({ min: 177 })).map((parts) => parts.join('.'))
);
const invalidDate = fc.constantFrom(
  '',
  'now',
  'infinity',
  '2027-01-08',
  '2027-02-30T00:00:00Z',
  '2027-01-08T24:00:01Z',
  '2027-01-08T12:00:00+25:00',
  '+275760-09-13T00:00:00.000Z'
);
const invalidId = fc.uuid().chain((id) => fc.constantFrom(`{${id}}`, `${id} `, `${id}0`, '1'));

const INVALID_VALUES_BY_NAME = {
  ref: unknownRef,
  refs: unknownRef.map((ref) => `43.3.16,${ref}`),
  cursor: fc.constantFrom('-1', '1.5.', '1e3', 'NaN', 'null', '9'.repeat(30), "1' or '1"),
  updatedAt: invalidDate,
  sentAt: invalidDate,
  id: invalidId,
  targetId: invalidId,
};

/** Inserts NUL or a lone surrogate somewhere in `text`. */
export function generateUnstorableText(text) {
  return fc
    .tuple(fc.nat(text.length), fc.constantFrom('\0', '\ud800', '\udfff'))
    .map(([index, character]) => text.slice(0, index) + character + text.slice(index));
}

export function generateWrongType(allowedTypes) {
  const wrongTypes = Object.keys(VALUES_BY_TYPE).filter((type) => !allowedTypes.includes(type));
  return fc.oneof(...wrongTypes.map((type) => VALUES_BY_TYPE[type]));
}

/** Returns one arbitrary for each kind of value that `field` must reject. */
export function listInvalidArbitraries({ keys: [location], name, types, isRequired }, validValue) {
  return [
    location === 'body' && generateWrongType(types),
    location !== 'path' && isRequired && fc.constant(undefined),
    types.includes('string') && generateUnstorableText(validValue),
    // Only the body limit bounds a store's proof.
    types.includes('string') && name !== 'proof' && longText,
    types.includes('integer') && fc.constantFrom(-1, 2 ** 15, 2 ** 31, 1e300),
    INVALID_VALUES_BY_NAME[name],
  ].filter(Boolean);
}

/** Generates values of the type of `field`, which it may accept or reject. */
export function generateWellTyped({ types: [type], options }) {
  if (options) return fc.constantFrom(...options);
  if (type !== 'string') return VALUES_BY_TYPE[type];
  const base64Url = fc.uint8Array().map((bytes) => Buffer.from(bytes).toString('base64url'));
  return fc.oneof(anyText, base64Url, fc.uuid(), fc.maxSafeNat().map(String), fc.json());
}
