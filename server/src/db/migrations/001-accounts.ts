export const accounts = `
  create table organizations (
    id uuid primary key default gen_random_uuid(),
    name text not null check (name <> ''),
    entitlement_active boolean not null default false,
    entitlement_checked_at timestamptz,
    ever_paid boolean not null default false
  );

  create table users (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations on delete cascade,
    -- Null once the account is deleted. The row stays, since signed reports keep the name.
    email text check (email is not null or not active),
    display_name text collate "und-x-icu" not null check (display_name <> ''),
    role text not null check (role in ('caretaker', 'admin')),
    is_owner boolean not null default false,
    active boolean not null default true,
    unique (org_id, id),
    constraint owner_is_active_admin check (not is_owner or (role = 'admin' and active))
  );
  create unique index users_active_email on users (email) where active;
  create unique index users_one_owner on users (org_id) where is_owner;

  create table sessions (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  -- Anyone can ask for a code for any address, so the address too is kept only as a keyed hash.
  create table sign_in_codes (
    address_hash text primary key,
    code_hash text,
    expires_at timestamptz not null,
    wrong_tries integer not null default 0,
    locked_until timestamptz
  );

  create table request_counts (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`;
