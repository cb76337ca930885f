create table support_tickets (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  subject text not null,
  body text not null,
  status text not null default 'open' check (status in ('open', 'answered', 'closed')),
  answer text,
  answered_at timestamptz(3),
  closed_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on support_tickets (user_id, created_at, id);
create index on support_tickets (status, created_at, id);
create index on support_tickets (closed_at) where closed_at is not null;

-- A suspended member may write one: it is how they appeal.
alter table support_tickets enable row level security;
grant select, insert (id, user_id, subject, body) on support_tickets to nefes_member;
create policy own on support_tickets using (user_id = (select current_member()));
create policy admins_read on support_tickets for select using ((select has_role('admin')));
