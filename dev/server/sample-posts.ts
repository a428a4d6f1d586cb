import { PRAYERS_TOPIC } from '@/lib/community/events';
import type { Account } from '@/server/account/account';
import type { ServerContext } from '@/server/http/server-context';

const SAMPLE_POSTS = [
  { topic: '1.1.1', body: 'Before anything else was, God was. That steadies me this morning.' },
  { topic: '1.1.1', body: 'Starting again from the first page. One verse at a time.' },
  { topic: '1.1.1', body: 'It opens with who, and leaves how for later.' },
  { topic: '19.23.1', body: 'The word that stays with me is "my". My shepherd.' },
  {
    topic: '19.23.1',
    body: 'I learned this as a child, and I understand it a little more each year.',
  },
  { topic: '43.3.16', body: '"Whosoever" leaves nobody out.' },
  { topic: '43.3.16', body: 'He loved, so he gave. I want my love to look more like giving.' },
  { topic: '43.3.16', body: 'So familiar that I almost swiped past. I am glad I read it slowly.' },
  { topic: PRAYERS_TOPIC, body: 'For my mother, who has surgery this week, and for her doctors.' },
  { topic: PRAYERS_TOPIC, body: 'I start a new job on Monday. Please pray for a quiet mind.' },
  { topic: PRAYERS_TOPIC, body: 'For patience at home, and for words that build up.' },
];

/** Idempotent. `authors` take turns, and a sample that was deleted or hidden stays so. */
export async function seedSamplePosts(
  { database }: ServerContext,
  authors: Account[]
): Promise<void> {
  const rows = SAMPLE_POSTS.map((post, index) => {
    const author = authors[index % authors.length];
    if (!author?.displayName) throw new RangeError('authors must be accounts with display names');
    return {
      ...post,
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      type: post.topic === PRAYERS_TOPIC ? 'prayer' : 'voice',
      author_id: author.id,
      name_shown: author.displayName,
    } as const;
  });
  await database
    .insertInto('post')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
