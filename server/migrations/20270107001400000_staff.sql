-- The log of staff actions. It holds ids and choices, never what a member wrote.
create table staff_actions (
  id bigint primary key generated always as identity,
  kind text not null,
  actor_id uuid references users on delete set null,
  -- The member who was acted on, or whose content was.
  member_id uuid references users on delete set null,
  topic_id uuid,
  post_id uuid,
  detail jsonb not null,
  at timestamptz(3) not null default now()
);
create index on staff_actions (actor_id);
create index on staff_actions (member_id, id);

-- Not granted to requests: only the function that acts can write the log.
create function log_staff_action(
  kind text, member uuid default null, detail jsonb default '{}', topic uuid default null, post uuid default null
) returns void
language plpgsql as $$
begin
  insert into staff_actions (kind, actor_id, member_id, detail, topic_id, post_id)
  values (kind, current_member(), member, detail, topic, post);
end $$;

-- The log keeps the names of a category or a rank, which may be renamed or removed later.
create function both_names(name text, name_tr text) returns jsonb
language sql stable
return jsonb_build_object('name', name, 'nameTr', name_tr);

-- A suspended moderator has no powers.
create function on_duty(needed member_role) returns boolean
language sql stable
return has_role(needed) and may_write();

create function require_duty(needed member_role) returns void
language plpgsql as $$
begin
  if not on_duty(needed) then perform refuse('forbidden'); end if;
end $$;

-- Nobody acts on an equal or higher role. A deleted member (null) counts as a member.
create function outranks(other uuid) returns boolean
language plpgsql stable security definer set search_path = public as $$
begin
  return exists (
    select from users where id = current_member()
    and role > coalesce((select role from users where id = other), 'member')
  );
end $$;

-- Locks the member's row, so that a promotion cannot slip in between the check and the action.
create function require_power_over(other uuid) returns void
language plpgsql as $$
begin
  perform require_duty('moderator');
  perform from users where id = other for no key update;
  if not found then perform refuse('not_found'); end if;
  if not outranks(other) then perform refuse('outranked'); end if;
end $$;

-- `words` holds the reason in each language; the member gets their own.
create function suspend_member(member uuid, days integer, reason text, words jsonb) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform require_power_over(member);
  update accounts set suspended_until = now() + make_interval(days => days), suspension_reason = words ->> language
  where user_id = member;
  perform log_staff_action('member.suspend', member, jsonb_build_object('days', days, 'reason', reason));
  perform publish(array[member], '{"type":"me.changed"}');
end $$;

create function reinstate_member(member uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform require_power_over(member);
  update accounts set suspended_until = null, suspension_reason = null
  where user_id = member and suspended_until > now();
  if not found then return; end if;
  perform log_staff_action('member.reinstate', member);
  perform publish(array[member], '{"type":"me.changed"}');
end $$;

-- All that staff may read of other members' accounts.
create function running_suspensions()
returns table (user_id uuid, suspended_until timestamptz, suspension_reason text)
language sql stable security definer set search_path = public
begin atomic
  select user_id, suspended_until, suspension_reason from accounts
  where suspended_until > now() and on_duty('moderator');
end;
create index on accounts (suspended_until) where suspended_until is not null;

grant execute on function on_duty, outranks, suspend_member, reinstate_member, running_suspensions to nefes_member;

alter table staff_actions enable row level security;
grant select on staff_actions to nefes_member;
create policy staff_read on staff_actions for select using ((select on_duty('moderator')));
