create table courses (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  color text not null,
  created_at timestamptz not null
);
create index on courses (user_id);
create trigger track after insert or update or delete on courses
for each row execute function track_changes('courses', 'id');

create table course_notes (
  id uuid primary key,
  course_id uuid not null references courses on delete cascade,
  user_id uuid not null references users on delete cascade,
  text text not null,
  use_for_explanations boolean not null,
  updated_at timestamptz not null
);
create index on course_notes (course_id);
create index on course_notes (user_id);
create trigger track after insert or update or delete on course_notes
for each row execute function track_changes('notes', 'id');

create table questions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  course_id uuid references courses on delete set null,
  image_path text,
  typed_text text,
  recognised_text text,
  read_as text,
  corrected_text text,
  source text not null default 'phone' check (source in ('phone', 'calculator')),
  device_id uuid,
  status text not null default 'saved'
    check (status in ('saved', 'explaining', 'explained', 'failed')),
  revision integer not null default 0,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (image_path is not null or typed_text is not null)
);
create index on questions (user_id, created_at desc);
create index on questions (course_id);
create trigger track after insert or update or delete on questions
for each row execute function track_changes('questions', 'id');

create table uploads (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  width integer not null,
  height integer not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

create table words (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  word text not null,
  key text not null,
  use_count integer not null default 0,
  unique (user_id, key)
);
create trigger track after insert or update or delete on words
for each row execute function track_changes('words', 'id');
