create table explanations (
  id uuid primary key default gen_random_uuid(),
  question_id uuid not null unique references questions on delete cascade,
  user_id uuid not null references users on delete cascade,
  style text not null check (style in ('hint', 'steps', 'concise')),
  asked jsonb not null,
  read_as text not null,
  hint text not null,
  steps text[] not null,
  concise text not null,
  markdown text not null,
  final_answer text,
  written_by text not null,
  model text not null,
  checks jsonb not null,
  working jsonb not null,
  notes jsonb not null,
  caveats text[] not null,
  revision integer not null,
  created_at timestamptz not null
);
create index on explanations (user_id);
create trigger track after insert or update or delete on explanations
for each row execute function track_changes('explanations', 'question_id');

create sequence tickets;

-- One row for each unit reserved. The open ones are the model's queue.
create table attempts (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  -- Only a question's latest attempt names it, so it cannot have two open.
  question_id uuid unique references questions on delete set null,
  period_end timestamptz not null,
  from_bonus boolean not null,
  inputs jsonb,
  stage text not null default 'queued' check (
    stage in ('queued', 'reading', 'solving', 'checking', 'explained', 'failed', 'cancelled')),
  ticket bigint not null default nextval('tickets'),
  position integer,
  has_read boolean not null default false,
  failure jsonb,
  due_at timestamptz not null,
  settled_at timestamptz,
  check ((settled_at is not null) = (stage in ('explained', 'failed', 'cancelled'))),
  check ((settled_at is not null) = (inputs is null))
);
create index on attempts (user_id, settled_at);
create index on attempts (id) where settled_at is null;

create function track_attempt() returns trigger language plpgsql as $$
begin
  perform mark_changed(new.user_id, 'attempts', id)
  from coalesce(new.question_id, old.question_id) id where id is not null;
  return null;
end $$;
create trigger track after insert or update of question_id, stage, position on attempts
for each row execute function track_attempt();
