import type { Account } from '@/server/account/account';
import { getEntitlement } from '@/server/entitlement/entitlements';
import { ApiError } from '@/server/http/api-error';
import type { ServerContext } from '@/server/http/server-context';
import type { PostRow } from './locks';

export function assertNotBanned({ banned }: Pick<Account, 'banned'>): void {
  if (banned) throw new ApiError('banned', 'The account is banned from posting and reporting.');
}

export async function assertCanPost(context: ServerContext, account: Account): Promise<void> {
  assertNotBanned(account);
  if (account.displayName === null) {
    throw new ApiError('display_name_required', 'Posting requires a display name.');
  }
  if (!account.acceptedGuidelines) {
    throw new ApiError('guidelines_required', 'Posting requires accepting the guidelines.');
  }
  const { isActive } = await getEntitlement(context, account.id);
  if (!isActive) throw new ApiError('plan_required', 'Posting requires an active plan.');
}

export function assertIsAuthor(post: PostRow, accountId: string): void {
  if (post.author_id !== accountId) {
    throw new ApiError('forbidden', `Only its author can change or delete a ${post.type}.`);
  }
}

export function assertIsNotAuthor(post: Pick<PostRow, 'author_id'>, accountId: string): void {
  if (post.author_id === accountId) {
    throw new ApiError('own_post', 'targetId names a post of the calling account.');
  }
}
