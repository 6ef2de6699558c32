create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text,
  email_confirmed_at timestamptz,
  suspended_at timestamptz,
  display_name text,
  default_style text not null default 'hint' check (default_style in ('hint', 'steps', 'concise')),
  ai_allowance_total integer not null check (ai_allowance_total >= 0),
  ai_allowance_used integer not null default 0 check (ai_allowance_used >= 0),
  ai_allowance_bonus integer not null default 0,
  allowance_per_period integer,
  allowance_reset_at timestamptz not null,
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table mailed_codes (
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('sign_in', 'reset')),
  code_hash text not null unique,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);

-- Unlogged, so that counting never waits for the disk. A database crash starts the limits afresh.
create unlogged table tallies (
  key bytea primary key,
  count integer not null,
  expires_at timestamptz not null
);
