create type point_reason as enum ('topic', 'reply', 'likeReceived', 'dive', 'invite');

create function point_value(reason point_reason) returns integer
language sql immutable
return case reason
  when 'topic' then 5 when 'reply' then 2 when 'likeReceived' then 1 when 'dive' then 3 when 'invite' then 20
end;
grant execute on function point_value to nefes_member;

create table point_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  user_id uuid not null references users on delete cascade,
  reason point_reason not null,
  -- The topic, post, dive or invitation that earned the points.
  source_id uuid not null,
  delta integer not null,
  -- What the source is worth after this event.
  standing integer not null,
  at timestamptz(3) not null default now()
);
create index on point_events (user_id, seq);
create index on point_events (source_id, reason, seq);
create index on point_events (user_id, at) where reason = 'dive';

alter table point_events enable row level security;
grant select on point_events to nefes_member;
create policy own on point_events for select using (user_id = (select current_member()));

-- Makes a source count `times` times: 1 to award, 0 to take back, a post's like count for likes.
-- It books only the difference, so repeating a call changes nothing. Not granted to requests.
create function set_points(earner uuid, why point_reason, source uuid, times integer) returns void
language plpgsql as $$
declare
  worth integer := times * point_value(why);
  change integer;
begin
  perform from users where id = earner for no key update;
  if not found then return; end if;

  change := worth - coalesce((
    select standing from point_events
    where source_id = source and reason = why and user_id = earner order by seq desc limit 1
  ), 0);
  if change = 0 then return; end if;

  insert into point_events (user_id, reason, source_id, delta, standing) values (earner, why, source, change, worth);
  update users set points = points + change, rank_id = rank_for(points + change) where id = earner;
end $$;
