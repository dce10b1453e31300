import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type units as enum ('metric', 'imperial');
    create type language as enum ('en', 'es', 'fr');

    create table organisations (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> '')
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations on delete cascade,
      email text not null unique check (email = lower(email)),
      password_hash text not null,
      units units not null default 'metric',
      language language not null default 'en',
      has_chosen_language boolean not null default false,
      first_commission_email_sent boolean not null default false,
      deactivated_at timestamptz
    );
    create index on users (org_id);

    -- One sign-in on one phone: a family of refresh tokens. Deleting the row revokes it.
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      parent_token_hash text,
      superseded_at timestamptz,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (session_id);

    create table password_reset_tokens (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on password_reset_tokens (user_id);

    create table idempotency_keys (
      user_id uuid not null references users on delete cascade,
      key text not null,
      request_hash text not null,
      response_json text,
      expires_at timestamptz not null,
      primary key (user_id, key)
    );

    -- The layout that rate-limiter-flexible requires.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
