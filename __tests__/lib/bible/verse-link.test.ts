import { expect, it } from 'vitest';
import { parseVerseLink } from '@/lib/bible/verse-link';

it.each([
  ['wicklight://verse/43.3.16?origin=widget', { ref: '43.3.16', origin: 'widget' }],
  ['Wicklight:///verse/43.3.16/', { ref: '43.3.16', origin: 'link' }],
  [
    'http://localhost:8081/verse/43.3.16?utm=1&origin=other#top',
    { ref: '43.3.16', origin: 'link' },
  ],
  ['wicklight://expo-development-client/?url=x', undefined],
  ['http://localhost:8081/', undefined],
])('parses %s', (url, expected) => {
  expect(parseVerseLink(url)).toEqual(expected);
});
