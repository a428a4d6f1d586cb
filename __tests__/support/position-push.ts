/** Returns the body of PUT /place for a verse read `ageMs` ago, by default KJV Psalm 119:1. */
export function createPush({ ageMs = 0, clockOffsetMs = 0, ...fields } = {}) {
  const phoneTime = Date.now() + clockOffsetMs;
  return {
    translationId: 'kjv',
    book: 19,
    chapter: 119,
    verse: 1,
    updatedAt: new Date(phoneTime - ageMs).toISOString(),
    sentAt: new Date(phoneTime).toISOString(),
    ...fields,
  };
}
