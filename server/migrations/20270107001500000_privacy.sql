-- A cancelled request is deleted. A done one has lost its member, so it identifies nobody.
create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete set null,
  status text not null default 'pending' check (status in ('pending', 'done')),
  erase_posts boolean not null,
  requested_at timestamptz(3) not null default now(),
  erase_at timestamptz(3) not null,
  waiting_for_dive boolean not null default false,
  done_at timestamptz(3),
  check ((status = 'done') = (user_id is null))
);
create index on deletion_requests (erase_at) where status = 'pending';
create index on deletion_requests (status, requested_at, id);

alter table deletion_requests enable row level security;
grant select on deletion_requests to nefes_member;
create policy own_or_admin on deletion_requests for select
  using (user_id = (select current_member()) or (select has_role('admin')));

-- The last mail to an address that is no longer an account's. A delivery could not reach it.
-- The row commits with its cause, and is deleted when the mail has been sent.
create table parting_mails (
  id uuid primary key,
  cause text not null check (cause in ('erased', 'replaced')),
  address_sealed text not null,
  language text not null check (language in ('tr', 'en')),
  due_at timestamptz not null default now(),
  created_at timestamptz(3) not null default now()
);
alter table parting_mails enable row level security;
