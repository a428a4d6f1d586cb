import i18next from 'i18next';

export function setUpTranslations() {
  return i18next.init({
    lng: 'en',
    resources: {
      en: {
        translation: {
          today: { dailyVerse: 'Daily verse' },
          widget: { openApp: "Open Wicklight for today's verse" },
        },
      },
    },
  });
}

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
