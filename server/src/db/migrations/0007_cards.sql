create table coupons (
  code_hash bytea primary key,
  title text not null,
  units integer not null check (units > 0),
  uses_left integer not null check (uses_left >= 0),
  expires_at timestamptz
);

create table cards (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('coupon', 'refreshCard')),
  title text not null,
  status text not null default 'available' check (status in ('available', 'used', 'expired')),
  units integer not null default 0,
  code_hash bytea references coupons,
  reference text unique,
  used_at timestamptz,
  fulfilled_at timestamptz,
  expires_at timestamptz,
  created_at timestamptz not null,
  unique (user_id, code_hash)
);
create trigger track after insert or update or delete on cards
for each row execute function track_changes('cards', 'id');
