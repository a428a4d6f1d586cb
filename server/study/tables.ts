import type { Generated, GeneratedAlways } from 'kysely';
import type { Ref } from '@/lib/bible/ref';

export interface StudyTables {
  study_source: {
    id: string;
    author: string;
    work: string;
    tradition: string;
    year: number;
    published: string | null;
    citation: string;
    digital_source: { name: string; url: string | null } | null;
    licence: string | null;
    retrieved_at: string;
    book_count: Generated<number>;
    entry_count: Generated<number>;
    verse_count: Generated<number>;
    /** A hash of the import's inputs. A work whose fingerprint is unchanged is not read again. */
    fingerprint: string;
  };
  study_entry: {
    id: Generated<string>;
    source_id: string;
    /** The range in the work's own numbering, which identifies the entry across imports. */
    source_range: string;
    /** The width of the range in the work's own numbering. One verse may have several refs. */
    verse_count: Generated<number>;
    /** Every covered verse, in reading order. */
    refs: Ref[];
    start_ref: GeneratedAlways<Ref>;
    end_ref: GeneratedAlways<Ref>;
    body: string;
    hidden: Generated<boolean>;
  };
}
