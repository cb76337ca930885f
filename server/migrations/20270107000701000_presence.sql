-- One row per open socket, on whichever process. Heartbeats refill it after a database crash.
create unlogged table presences (
  socket_id uuid primary key,
  user_id uuid not null references users on delete cascade,
  seen_at timestamptz(3) not null default now()
);
create index on presences (user_id);

alter table presences enable row level security;
grant select (user_id) on presences to nefes_member;
create policy friends_see on presences for select using (is_friend(user_id));

-- Takes what one process has heard since its last call, and drops every silent socket, those of a killed process
-- too. Calls take turns, or two devices that close at once would each see the other as still there.
create function record_presence(heard_sockets uuid[], heard_members uuid[], closed_sockets uuid[]) returns void
language plpgsql as $$
declare
  arrived uuid[];
  lost_a_socket uuid[];
begin
  perform pg_advisory_xact_lock(hashtextextended('presence', 0));
  arrived := array(select unnest(heard_members) except select user_id from presences where user_id = any(heard_members));

  insert into presences (socket_id, user_id)
  select socket, u.id from unnest(heard_sockets, heard_members) heard (socket, member) join users u on u.id = member
  for key share of u skip locked
  on conflict (socket_id) do update set seen_at = now();

  -- A heartbeat is stored up to a second late and swept up to a second late, all within the spec's 60 seconds.
  with dropped as (
    delete from presences where socket_id = any(closed_sockets) or seen_at < now() - interval '55 seconds'
    returning user_id
  )
  select array_agg(distinct user_id) into lost_a_socket from dropped;

  perform publish(
    array(select friend_id from friends where user_id = change.member),
    json_build_object('type', 'presence', 'userId', change.member, 'online', change.online)
  )
  from (
    select unnest(arrived), true
    union all
    select member, false from unnest(lost_a_socket) member where not exists (select from presences where user_id = member)
  ) change (member, online);

  update accounts set last_seen_at = now() where user_id = any(array(
    select user_id from accounts where user_id = any(heard_members) and last_seen_at < now() - interval '1 minute'
    for no key update skip locked
  ));
end $$;
