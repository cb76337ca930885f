create table push_tokens (
  token text primary key,
  user_id uuid not null references users on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  -- A sign-in that merely expires leaves the token: a contact may not open the app for a long time.
  sign_in_id uuid references sign_ins on delete set null,
  registered_at timestamptz(3) not null default now()
);
create index on push_tokens (user_id);
create index on push_tokens (sign_in_id);
alter table push_tokens enable row level security;

-- Something to tell a member on one channel. It commits with its cause and holds only ids:
-- the sender writes the words. The rows are also the record of who was told.
create table deliveries (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  kind text not null,
  channel text not null check (channel in ('push', 'mail', 'message')),
  user_id uuid not null references users on delete cascade,
  subject_id uuid not null,
  urgent boolean not null default false,
  state text not null default 'waiting' check (state in ('waiting', 'sent', 'skipped', 'failed')),
  attempts integer not null default 0,
  due_at timestamptz not null default now(),
  created_at timestamptz(3) not null default now(),
  done_at timestamptz(3)
);
create index on deliveries (channel, urgent, due_at) where state = 'waiting';
create index on deliveries (user_id, subject_id);
create index on deliveries (subject_id);
create index on deliveries (done_at) where done_at is not null;
alter table deliveries enable row level security;

-- Not granted to requests: triggers and functions that run as the owner call it.
create function queue_notice(kind text, channel text, recipient uuid, subject uuid) returns void
language plpgsql as $$
begin
  insert into deliveries (kind, channel, user_id, subject_id) values (kind, channel, recipient, subject);
end $$;

-- An urgent row has senders and database connections of its own, so it never waits behind ordinary ones.
create function queue_urgent_notice(kind text, channels text[], recipients uuid[], subject uuid) returns void
language plpgsql as $$
begin
  insert into deliveries (kind, channel, user_id, subject_id, urgent)
  select kind, way, recipient, subject, true from unnest(recipients) recipient, unnest(channels) way;
end $$;

create function wake_sender() returns trigger
language plpgsql as $$
begin
  perform pg_notify(concat('nefes_', case when new.urgent then 'urgent_' end, new.channel), '');
  return null;
end $$;
-- Ordinary pushes are left to their sender's next look: they are many, and commits that notify take turns.
create trigger wake_sender after insert on deliveries
  for each row when (new.urgent or new.channel <> 'push') execute function wake_sender();
