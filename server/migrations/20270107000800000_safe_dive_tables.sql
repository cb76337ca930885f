-- The role lasts no longer than the friendship.
create table emergency_contacts (
  diver_id uuid references users on delete cascade,
  contact_id uuid references users on delete cascade,
  friendship_id uuid not null references friendships on delete cascade,
  test_sent_at timestamptz(3),
  test_answered_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  primary key (diver_id, contact_id)
);
create index on emergency_contacts (contact_id);
create index on emergency_contacts (friendship_id);

create table dive_sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  state text not null default 'scheduled'
    check (state in ('scheduled', 'active', 'surfaced', 'alerted', 'resolved', 'cancelled')),
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (end_at > start_at),
  grace_min integer not null default 10 check (grace_min between 0 and 60),
  share_location boolean not null default false,
  include_blood_type boolean not null default false,
  announce_start boolean not null default true,
  -- The diver has had the push for this end_at.
  reminded boolean not null default false,
  -- When the overdue job must next look at the session: its start, its end or its deadline.
  due_at timestamptz,
  alerted_at timestamptz(3),
  surfaced_at timestamptz(3),
  -- Null exactly while the session is open.
  ended_at timestamptz(3),
  resolved_by uuid references users on delete set null,
  created_at timestamptz(3) not null default now(),
  constraint session_too_long check (end_at <= start_at + interval '12 hours')
);
create unique index session_open on dive_sessions (user_id) where ended_at is null;
create index on dive_sessions (user_id, created_at);
create index on dive_sessions (due_at) where due_at is not null;
create index on dive_sessions (alerted_at) where state = 'alerted';
create index on dive_sessions (resolved_by) where resolved_by is not null;

-- Who is alerted for one session. It outlives the role, since a contact stays on until the dive ends.
create table session_contacts (
  session_id uuid references dive_sessions on delete cascade,
  contact_id uuid references users on delete cascade,
  stepped_down boolean not null default false,
  alerted_at timestamptz(3),
  -- When the alert is next pushed again.
  repeat_at timestamptz(3),
  opened_at timestamptz(3),
  on_it_at timestamptz(3),
  called112_at timestamptz(3),
  primary key (session_id, contact_id)
);
create index on session_contacts (contact_id, alerted_at);
create index on session_contacts (repeat_at) where repeat_at is not null and opened_at is null;

-- A policy cannot hide a column, so the place and the note have tables of their own.
create table session_places (
  session_id uuid primary key references dive_sessions on delete cascade,
  location_text text not null,
  lat float8 check (lat between -90 and 90),
  lng float8 check (lng between -180 and 180),
  check ((lat is null) = (lng is null))
);

create table session_notes (
  session_id uuid primary key references dive_sessions on delete cascade,
  note_sealed text not null
);

create table location_pings (
  session_id uuid references dive_sessions on delete cascade,
  at timestamptz(3),
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  accuracy_m float8,
  primary key (session_id, at)
);

create table rescue_details (
  user_id uuid primary key references users on delete cascade,
  details_sealed text not null
);

-- One row: when the overdue job last finished a run, in any process.
create unlogged table sweep_heartbeat (
  only_row boolean primary key default true check (only_row),
  swept_at timestamptz(3) not null default clock_timestamp()
);
insert into sweep_heartbeat default values;
