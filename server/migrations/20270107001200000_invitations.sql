create table invitations (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  creator_id uuid not null references users on delete cascade,
  used_by uuid references users on delete set null,
  -- Outlasts used_by, so that a code stays spent when the member it brought is erased.
  used_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  expires_at timestamptz(3) not null default now() + interval '14 days'
);
create index on invitations (creator_id, created_at);
create index on invitations (used_by) where used_by is not null;

-- What the member's rank still allows in this calendar month in Istanbul.
create function invitations_left() returns integer
language sql stable
return (
  select greatest(0, r.invites_per_month - (
    select count(*) from invitations
    where creator_id = u.id and created_at >= date_trunc('month', now(), 'Europe/Istanbul')
  ))
  from users u join ranks r on r.id = u.rank_id where u.id = current_member()
);
grant execute on function invitations_left to nefes_member;

create function keep_invitation_quota() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform from users where id = current_member() for no key update;
  if invitations_left() = 0 then perform refuse('no_invitations_left'); end if;
  return new;
end $$;
create trigger keep_invitation_quota before insert on invitations for each row execute function keep_invitation_quota();

alter table invitations enable row level security;
grant select, insert (code, creator_id) on invitations to nefes_member;
create policy own on invitations for select using (creator_id = (select current_member()));
create policy own_new on invitations for insert
  with check (creator_id = (select current_member()) and (select may_write()));
