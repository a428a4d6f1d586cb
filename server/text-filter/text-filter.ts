import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { ApiError } from '@/server/http/api-error';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Throws `text_rejected`, naming the first of `fields` that has a slur or an obscenity. */
export function assertTextAllowed(fields: Record<string, string | null | undefined>): void {
  for (const [name, text] of Object.entries(fields)) {
    if (text && matcher.hasMatch(text)) {
      throw new ApiError('text_rejected', `${name} contains a slur or an obscenity.`);
    }
  }
}
