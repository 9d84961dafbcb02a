import { sql, type Migration } from 'kysely';

export const createTables: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        email_hash bytea not null,
        change_count bigint not null default 0,
        created_at timestamptz not null default now()
      );

      create table sessions (
        token_hash bytea primary key,
        user_id uuid not null references users on delete cascade,
        expires_at timestamptz not null
      );
      create index on sessions (user_id);

      create table email_codes (
        email_hash bytea,
        purpose text,
        code_hash bytea not null,
        attempt_count integer not null,
        expires_at timestamptz not null,
        primary key (email_hash, purpose)
      );

      create table rate_limits (
        key_hash bytea primary key,
        hit_count integer not null,
        expires_at timestamptz not null
      );

      create table passkeys (
        id text primary key,
        user_id uuid not null references users on delete cascade,
        public_key bytea not null,
        counter bigint not null
      );
      create index on passkeys (user_id);

      create table passkey_challenges (
        id uuid primary key default gen_random_uuid(),
        purpose text not null,
        user_id uuid references users on delete cascade,
        challenge text not null,
        expires_at timestamptz not null
      );

      -- No reference to users: the row outlives the account, so a new account gets no second trial.
      create table trials (
        email_hash bytea primary key,
        started_at timestamptz not null default now()
      );

      create table purchases (
        id uuid primary key default gen_random_uuid(),
        store text not null,
        store_purchase_id text not null,
        user_id uuid references users on delete set null,
        is_test boolean not null default false,
        is_revoked boolean not null,
        status_changed_at timestamptz not null,
        unique (store, store_purchase_id)
      );
      create index on purchases (user_id);

      -- Users' text is json or text and never jsonb, which rejects an escaped NUL character.
      create table designs (
        user_id uuid references users on delete cascade,
        id text,
        revision integer not null,
        change_index bigint not null,
        summary json,
        document text,
        thumbnail bytea,
        thumbnail_content_type text,
        thumbnail_revision integer,
        primary key (user_id, id),
        unique (user_id, change_index)
      );

      create table media (
        user_id uuid references users on delete cascade,
        id text,
        content_type text not null,
        content bytea not null,
        uploaded_at timestamptz not null default now(),
        primary key (user_id, id)
      );

      -- The deferred reference lets the deletion of a user cascade to both parents in any order.
      create table design_media (
        user_id uuid,
        design_id text,
        media_id text,
        primary key (user_id, design_id, media_id),
        foreign key (user_id, design_id) references designs on delete cascade,
        foreign key (user_id, media_id) references media deferrable initially deferred
      );
      create index on design_media (user_id, media_id);

      create table ai_requests (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        input json not null,
        status text not null default 'pending',
        created_at timestamptz not null default now()
      );
      create index on ai_requests (user_id, created_at);

      create table ai_results (
        request_id uuid references ai_requests on delete cascade,
        result_index integer,
        content bytea not null,
        primary key (request_id, result_index)
      );
    `.execute(database);
  },
};
