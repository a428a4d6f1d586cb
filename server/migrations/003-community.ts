import { type Kysely, sql } from 'kysely';

const CREATE_TABLES = sql`
  create table post (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    type text not null check (type in ('voice', 'prayer')),
    topic text collate "C" not null,
    author_id uuid references account on delete cascade,
    name_shown text check (char_length(name_shown) between 1 and 30),
    body text not null check (char_length(body) <= 500),
    status text not null default 'visible'
      check (status in ('visible', 'under_review', 'hidden', 'deleted')),
    is_answered boolean not null default false,
    prayed_count integer not null default 0,
    created_at timestamptz not null default now(),
    check ((type = 'prayer') = (topic = 'prayers')),
    check ((author_id is null) = (name_shown is null)),
    check (status = 'deleted' or (author_id is not null and btrim(body) <> ''))
  );
  create index on post (topic, sequence_number) where status <> 'deleted';
  create index on post (author_id, topic) include (status);

  create table prayed (
    post_id uuid references post on delete cascade,
    account_id uuid references account on delete cascade,
    primary key (account_id, post_id)
  );
  create index on prayed (post_id);

  create table amen (
    account_id uuid references account on delete cascade,
    ref text collate "C",
    primary key (account_id, ref)
  );

  create table amen_count (ref text collate "C" primary key, total integer not null)
    with (fillfactor = 80);
  create table voice_count (ref text collate "C" primary key, total integer not null)
    with (fillfactor = 80);

  create table block (
    id uuid primary key default gen_random_uuid(),
    blocker_id uuid not null references account on delete cascade,
    blocked_id uuid not null references account on delete cascade,
    name_shown text not null,
    created_at timestamptz not null default now(),
    unique (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on block (blocked_id);

  create table report (
    id bigint primary key generated always as identity,
    reporter_id uuid not null references account on delete cascade,
    target_type text not null check (target_type in ('voice', 'prayer', 'study')),
    target_id uuid not null,
    post_id uuid references post on delete cascade
      generated always as (case when target_type <> 'study' then target_id end) stored,
    study_entry_id uuid references study_entry on delete cascade
      generated always as (case when target_type = 'study' then target_id end) stored,
    reason text not null check (reason in ('spam', 'abusive', 'false_teaching', 'other')),
    note text check (char_length(note) between 1 and 300),
    state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
    created_at timestamptz not null default now(),
    unique (post_id, reporter_id)
  );
  create unique index on report (target_type, target_id, reporter_id) where state = 'open';
  create index on report (reporter_id);
  create index on report (study_entry_id);

  create table ban (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null unique references account on delete cascade,
    name_shown text,
    created_at timestamptz not null default now()
  );

  create table moderation_action (
    id bigint primary key generated always as identity,
    moderator_id uuid references account on delete set null,
    action text not null check (action in ('hide', 'dismiss', 'ban', 'unban')),
    target_type text not null check (target_type in ('voice', 'prayer', 'study', 'ban')),
    target_id uuid not null,
    author_id uuid references account on delete set null,
    created_at timestamptz not null default now()
  );
  create index on moderation_action (moderator_id);
  create index on moderation_action (author_id);

  -- Required by @socket.io/postgres-adapter for messages that exceed the NOTIFY size limit.
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;

// Triggers keep the counters right for every writer, cascading deletes included. They run once
// for each statement, and their argument is 1 for added rows and -1 for removed rows.
const CREATE_COUNTER_TRIGGERS = sql`
  create function update_amen_count() returns trigger language plpgsql as $$
  begin
    insert into amen_count
    select ref, count(*) * tg_argv[0]::integer from changed_rows group by ref
    on conflict (ref) do update set total = amen_count.total + excluded.total;
    return null;
  end $$;
  create trigger count_inserted after insert on amen referencing new table as changed_rows
    execute function update_amen_count('1');
  create trigger count_deleted after delete on amen referencing old table as changed_rows
    execute function update_amen_count('-1');

  create function update_voice_count() returns trigger language plpgsql as $$
  begin
    insert into voice_count
    select topic, count(*) * tg_argv[0]::integer from changed_rows
    where type = 'voice' and status = 'visible' group by topic
    on conflict (ref) do update set total = voice_count.total + excluded.total;
    return null;
  end $$;
  create trigger count_inserted after insert on post referencing new table as changed_rows
    execute function update_voice_count('1');
  create trigger count_deleted after delete on post referencing old table as changed_rows
    execute function update_voice_count('-1');
  create trigger count_updated_new after update on post referencing new table as changed_rows
    execute function update_voice_count('1');
  create trigger count_updated_old after update on post referencing old table as changed_rows
    execute function update_voice_count('-1');

  create function update_prayed_count() returns trigger language plpgsql as $$
  begin
    update post set prayed_count = prayed_count + change.row_count * tg_argv[0]::integer
    from (select post_id, count(*) as row_count from changed_rows group by post_id) as change
    where post.id = change.post_id;
    return null;
  end $$;
  create trigger count_inserted after insert on prayed referencing new table as changed_rows
    execute function update_prayed_count('1');
  create trigger count_deleted after delete on prayed referencing old table as changed_rows
    execute function update_prayed_count('-1');
`;

// An account that inherits a ban at sign-up needs a row too, or no moderator could unban it.
const CREATE_BAN_TRIGGER = sql`
  create function insert_ban() returns trigger language plpgsql as $$
  begin
    insert into ban (account_id) values (new.id) on conflict do nothing;
    return null;
  end $$;
  create trigger insert_ban after insert or update of banned on account
    for each row when (new.banned) execute function insert_ban();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await CREATE_TABLES.execute(database);
  await CREATE_COUNTER_TRIGGERS.execute(database);
  await CREATE_BAN_TRIGGER.execute(database);
}
