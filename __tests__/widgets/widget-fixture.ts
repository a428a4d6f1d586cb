export function buildContent(overrides = {}) {
  return {
    translationId: 'kjv',
    theme: 'system',
    loadVerse: async (ref) => ({
      text: `Text of ${ref}`,
      label: `Label of ${ref}`,
      translationCode: 'KJV',
      url: `wicklight://verse/${ref}?origin=widget`,
    }),
    ...overrides,
  };
}
