/** Must match the name of both widgets in the app's config. */
export const WIDGET_NAME = 'DailyVerse';
