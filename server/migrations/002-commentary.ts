import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table study_source (
      id text collate "C" primary key,
      author text not null,
      work text not null,
      tradition text not null,
      year smallint not null,
      published text,
      citation text not null,
      digital_source jsonb,
      licence text,
      retrieved_at date not null,
      book_count integer not null default 0,
      entry_count integer not null default 0,
      verse_count integer not null default 0,
      fingerprint text not null
    );

    create table study_entry (
      id uuid primary key default gen_random_uuid(),
      source_id text collate "C" not null references study_source on delete cascade,
      source_range text collate "C" not null,
      verse_count smallint not null default 1,
      refs text[] collate "C" not null,
      start_ref text not null generated always as (refs[1]) stored,
      end_ref text not null generated always as (refs[cardinality(refs)]) stored,
      body text not null,
      hidden boolean not null default false,
      unique (source_id, source_range)
    ) with (toast_tuple_target = 8160);
    -- Most bodies stay in their row, and none is compressed, which speeds up imports and reads.
    alter table study_entry alter body set storage external;
    -- With fastupdate, each lookup after an import would also scan an unsorted pending list.
    create index on study_entry using gin (refs) with (fastupdate = off);
  `.execute(database);
}
