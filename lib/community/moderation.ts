export const MODERATION_ACTIONS = ['hide', 'dismiss', 'ban'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];
