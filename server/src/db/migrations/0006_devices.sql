-- Every calculator that the operator has provisioned, linked or not.
create table calculators (
  id uuid primary key default gen_random_uuid(),
  secret_hash bytea not null unique,
  claim_code_hash bytea unique,
  claim_code_expires_at timestamptz,
  -- As they were when it asked for the code, so that its card is never blank.
  first_readings jsonb,
  card_granted boolean not null default false,
  seen_acknowledgements bigint[] not null default '{}',
  provisioned_at timestamptz not null
);

create table used_claim_codes (
  code_hash bytea primary key,
  calculator_id uuid not null references calculators on delete cascade
);

create function pin_change(in_force text, wanted text) returns text language sql immutable as $$
  select case when wanted is null then 'pendingRemove'
    when in_force is null then 'pendingSet' else 'pendingChange' end
$$;

-- A calculator's link to an account. Deleting the row, or the account, frees the calculator.
create table devices (
  id uuid primary key references calculators,
  user_id uuid not null references users on delete cascade,
  claim_id uuid not null default gen_random_uuid(),
  name text not null,
  claimed_at timestamptz not null,
  battery_pct integer not null check (battery_pct between 0 and 100),
  wifi_rssi integer not null,
  temperature_c double precision not null,
  last_seen_at timestamptz not null,
  -- In force.
  pin_hash text,
  pin_number integer not null default 0,
  -- Offered to the calculator, as number pin_number + 1, until it acknowledges.
  offered_pin_hash text,
  -- Wanted by the owner: the offered change, or one that waits behind it.
  pending_pin_hash text,
  pending_pin_number integer not null default 0,
  pin_state text not null generated always as (
    case when pending_pin_number > pin_number then pin_change(pin_hash, pending_pin_hash)
      when pin_hash is null then 'none' else 'active' end) stored,
  offered_change text generated always as (
    case when pending_pin_number > pin_number then pin_change(pin_hash, offered_pin_hash) end) stored
);
create index on devices (user_id);
create trigger track after insert or update or delete on devices
for each row execute function track_changes('devices', 'id');

-- Whoever registered somebody else's address must not keep a way in through a calculator.
create function unlink_calculators() returns trigger language plpgsql as $$
begin
  delete from devices where user_id = new.id;
  return null;
end $$;
create trigger unlink_calculators after update of email_confirmed_at on users for each row
when (old.email_confirmed_at is null) execute function unlink_calculators();

create table answer_displays (
  question_id uuid primary key references questions on delete cascade,
  user_id uuid not null references users on delete cascade,
  device_text_size text not null check (device_text_size in ('S', 'M', 'L')),
  number integer not null default 1,
  set_at timestamptz not null,
  applied_at timestamptz
);
create index on answer_displays (user_id);
create trigger track after insert or update or delete on answer_displays
for each row execute function track_changes('answerDisplays', 'question_id');
