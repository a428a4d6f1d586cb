import type { Ref } from './ref';

const JUMP_ORIGINS = ['daily', 'widget', 'saved', 'link'] as const;
/** What opened a verse away from the reading position. */
export type JumpOrigin = (typeof JUMP_ORIGINS)[number];

const VERSE_LINK_PATTERN =
  /^(?:wicklight:\/\/\/?|https?:\/\/[^/]+\/)verse\/([^?#]*?)\/?(?:[?#]|$)/i;

export function formatVerseLink(ref: Ref, origin: JumpOrigin): string {
  return `wicklight://verse/${ref}?origin=${origin}`;
}

/** Returns undefined for any other URL. The caller validates `ref`. */
export function parseVerseLink(url: string): { ref: string; origin: JumpOrigin } | undefined {
  const ref = VERSE_LINK_PATTERN.exec(url)?.[1];
  if (ref === undefined) return undefined;
  const originParameter = /[?&]origin=(\w+)/.exec(url)?.[1];
  return { ref, origin: JUMP_ORIGINS.find((origin) => origin === originParameter) ?? 'link' };
}
