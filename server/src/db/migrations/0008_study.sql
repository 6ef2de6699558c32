-- Rows are only added, and go with their question. Phones derive the schedule from them.
create table reviews (
  question_id uuid not null references questions on delete cascade,
  user_id uuid not null references users on delete cascade,
  event text collate "C" not null
    check (event in ('unaided', 'hint', 'steps', 'unsolved', 'retired', 'returned')),
  at timestamptz not null,
  primary key (question_id, at, event)
);
create index on reviews (user_id);
create trigger track after insert or delete on reviews
for each row execute function track_changes('reviewLogs', 'question_id');
