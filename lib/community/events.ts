import type { ErrorCode } from '@/lib/api/error-codes';
import type { Prayer, Voice } from './posts';

/** The topic of the prayer wall. Every other topic is the ref of a verse's Voices. */
export const PRAYERS_TOPIC = 'prayers';

type PostChanges = Partial<Pick<Prayer, 'status' | 'isAnswered' | 'prayedCount'>>;
export type SubscribeResult = { ok: true } | { ok: false; code: ErrorCode; message: string };

export interface ClientEvents {
  /** Replaces the socket's topics. */
  subscribe(request: { topics: string[] }, acknowledge: (result: SubscribeResult) => void): void;
}

export interface ServerEvents {
  /** A new post, the viewer's own included, or a restored one. */
  'post:added'(post: Voice | Prayer): void;
  'post:changed'(event: { id: string; changes: PostChanges }): void;
  'post:removed'(event: { id: string }): void;
}
