-- user_a sent the request.
create table friendships (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  status text not null default 'pending' check (status in ('pending', 'accepted')),
  created_at timestamptz(3) not null default now(),
  constraint not_yourself check (user_a <> user_b)
);
create unique index on friendships (least(user_a, user_b), greatest(user_a, user_b));
create index on friendships (user_a);
create index on friendships (user_b);

create table blocks (
  blocker_id uuid references users on delete cascade,
  blocked_id uuid references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  constraint not_yourself check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

-- Each accepted friendship from both of its sides.
create view friends with (security_invoker = true) as
  select id as friendship_id, user_a as user_id, user_b as friend_id from friendships where status = 'accepted'
  union all
  select id, user_b, user_a from friendships where status = 'accepted';

-- A friend whose deletion is pending no longer counts.
create function is_friend(other uuid) returns boolean
language plpgsql stable security definer set search_path = public as $$
begin
  return exists (
    select from friendships f join users u on u.id = other
    where least(user_a, user_b) = least(current_member(), other)
      and greatest(user_a, user_b) = greatest(current_member(), other)
      and f.status = 'accepted' and not u.leaving
  );
end $$;
grant execute on function is_friend to nefes_member;

-- A request and a block between the same two members take turns, so that neither slips past the other.
create function lock_pair(one uuid, other uuid) returns void
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext(least(one, other)::text), hashtext(greatest(one, other)::text));
end $$;

create function refuse_blocked_request() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform lock_pair(new.user_a, new.user_b);
  if exists (
    select from blocks where (blocker_id, blocked_id) in ((new.user_a, new.user_b), (new.user_b, new.user_a))
  ) then
    perform refuse('blocked');
  end if;
  return new;
end $$;
create trigger refuse_blocked_request before insert on friendships
  for each row execute function refuse_blocked_request();

create function unfriend_blocked() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform lock_pair(new.blocker_id, new.blocked_id);
  delete from friendships
  where (user_a, user_b) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  return null;
end $$;
create trigger unfriend_blocked after insert on blocks for each row execute function unfriend_blocked();

create function announce_friendship() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  pair friendships := coalesce(new, old);
begin
  if tg_op = 'INSERT' then
    perform queue_notice('friends.request', 'push', pair.user_b, pair.id);
  elsif tg_op = 'UPDATE' then
    perform queue_notice('friends.accepted', 'push', pair.user_a, pair.id);
  end if;
  perform publish(array[pair.user_a, pair.user_b], '{"type":"friends.changed"}');
  return null;
end $$;
create trigger announce_friendship after insert or update or delete on friendships
  for each row execute function announce_friendship();

alter table friendships enable row level security;
grant select, insert (user_a, user_b), update (status), delete on friendships to nefes_member;
grant select on friends to nefes_member;
create policy either_reads on friendships for select using ((select current_member()) in (user_a, user_b));
create policy either_ends on friendships for delete using ((select current_member()) in (user_a, user_b));
create policy sender_requests on friendships for insert
  with check (user_a = (select current_member()) and exists (select from users u where u.id = user_b));
create policy receiver_accepts on friendships for update
  using (user_b = (select current_member()) and status = 'pending') with check (status = 'accepted');

alter table blocks enable row level security;
grant select, insert (blocker_id, blocked_id), delete on blocks to nefes_member;
create policy own on blocks using (blocker_id = (select current_member()));
