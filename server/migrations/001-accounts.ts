import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table account (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text check (char_length(display_name) between 1 and 30),
      role text not null default 'user' check (role in ('user', 'moderator')),
      banned boolean not null default false,
      accepted_guidelines boolean not null default false,
      created_at timestamptz not null default now()
    );

    create table banned_email (email_hash bytea primary key);

    create table session (
      token_hash bytea primary key,
      account_id uuid not null references account on delete cascade,
      expires_at timestamptz not null
    );
    create index on session (account_id);
    create index on session (expires_at);

    create table sign_in_code (
      email_hash bytea primary key,
      salt bytea not null,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limit (
      subject_hash bytea not null,
      name text not null,
      request_count integer not null,
      expires_at timestamptz not null,
      primary key (subject_hash, name)
    );

    create table passkey (
      id uuid primary key default gen_random_uuid(),
      credential_id text not null unique,
      account_id uuid not null references account on delete cascade,
      public_key bytea not null,
      counter bigint not null,
      created_at timestamptz not null default now(),
      last_used_at timestamptz
    );
    create index on passkey (account_id);

    create table passkey_challenge (
      challenge_hash bytea primary key,
      account_id uuid references account on delete cascade,
      expires_at timestamptz not null
    );

    create table reading_position (
      account_id uuid primary key references account on delete cascade,
      translation_id text not null,
      book smallint not null,
      chapter smallint not null,
      verse smallint not null,
      updated_at timestamptz not null
    ) with (fillfactor = 80);

    create table entitlement (
      purchase_id text primary key,
      account_id uuid not null references account on delete cascade,
      product text not null check (product in ('yearly', 'monthly')),
      status text not null check (status in ('trial', 'active', 'grace', 'expired')),
      expires_at timestamptz not null,
      will_renew boolean not null,
      store text,
      proof text,
      verified_at timestamptz not null default now(),
      check ((store is null) = (proof is null))
    );
    create index on entitlement (account_id);
  `.execute(database);
}
