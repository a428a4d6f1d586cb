import type { Generated } from 'kysely';

export interface BlockTables {
  block: {
    id: Generated<string>;
    blocker_id: string;
    blocked_id: string;
    /** The name on the post that the block was made from. */
    name_shown: string;
    created_at: Generated<string>;
  };
}
