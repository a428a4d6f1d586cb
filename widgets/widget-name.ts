export const WIDGET_NAME = 'DailyVerse';
