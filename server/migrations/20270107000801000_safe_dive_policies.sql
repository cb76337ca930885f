-- Moderators and admins have no part in any of these, the heartbeat aside.

alter table emergency_contacts enable row level security;
grant select, insert (diver_id, contact_id), delete on emergency_contacts to nefes_member;
create policy either_reads on emergency_contacts for select
  using ((select current_member()) in (diver_id, contact_id));
create policy either_ends on emergency_contacts for delete
  using ((select current_member()) in (diver_id, contact_id));
create policy diver_chooses on emergency_contacts for insert with check (diver_id = (select current_member()));

-- The caller is the session's diver, or a contact on it.
create function takes_part_in(session uuid) returns boolean
language plpgsql stable security definer set search_path = public as $$
begin
  return exists (select from dive_sessions where id = session and user_id = current_member())
    or exists (select from session_contacts where session_id = session and contact_id = current_member());
end $$;

-- What an update may change is up to the trigger guard_session_change.
alter table dive_sessions enable row level security;
grant select, update (state, end_at, surfaced_at),
  insert (id, user_id, start_at, end_at, grace_min, share_location, include_blood_type, announce_start)
  on dive_sessions to nefes_member;
create policy diver_and_contacts on dive_sessions using (user_id = (select current_member()) or takes_part_in(id));
create policy diver_starts on dive_sessions as restrictive for insert
  with check (user_id = (select current_member()));

-- These three see only the sessions that the policy above leaves to the caller.
create function is_own_session(session uuid) returns boolean
language sql stable
return exists (select from dive_sessions where id = session and user_id = current_member());

create function is_open_alert(session uuid) returns boolean
language sql stable
return exists (select from dive_sessions where id = session and state = 'alerted');

create function shows_position(session uuid) returns boolean
language sql stable
return exists (
  select from dive_sessions
  where id = session and (user_id = current_member() or state = 'alerted' or (share_location and ended_at is null))
);

alter table session_contacts enable row level security;
grant select, update (opened_at, on_it_at, called112_at) on session_contacts to nefes_member;
create policy diver_and_contacts_read on session_contacts for select
  using (contact_id = (select current_member()) or takes_part_in(session_id));
create policy contact_answers on session_contacts for update
  using (contact_id = (select current_member()) and is_open_alert(session_id));

alter table session_places enable row level security;
grant select, insert on session_places to nefes_member;
create policy shown on session_places for select using (shows_position(session_id));
create policy diver_writes on session_places for insert with check (is_own_session(session_id));

alter table session_notes enable row level security;
grant select, insert on session_notes to nefes_member;
create policy shown on session_notes for select using (is_own_session(session_id) or is_open_alert(session_id));
create policy diver_writes on session_notes for insert with check (is_own_session(session_id));

alter table location_pings enable row level security;
grant select, insert on location_pings to nefes_member;
create policy shown on location_pings for select using (shows_position(session_id));
create policy diver_shares on location_pings for insert with check (
  exists (
    select from dive_sessions s
    where s.id = session_id and s.user_id = (select current_member())
      and s.share_location and s.ended_at is null and s.start_at <= now()
  )
);

alter table rescue_details enable row level security;
grant select, insert, update (details_sealed), delete on rescue_details to nefes_member;
create policy own on rescue_details using (user_id = (select current_member()));
create policy shown_on_alert on rescue_details for select using (
  exists (select from dive_sessions s where s.user_id = rescue_details.user_id and s.state = 'alerted')
);

alter table sweep_heartbeat enable row level security;
grant select on sweep_heartbeat to nefes_member;
create policy admins_read on sweep_heartbeat for select using ((select has_role('admin')));

-- The diver's sealed blood type, for a contact on an open alert that includes it.
create function alert_blood_type(session uuid) returns text
language sql stable security definer set search_path = public
return (
  select a.blood_type_sealed from dive_sessions s join accounts a using (user_id)
  where s.id = session and s.state = 'alerted' and s.include_blood_type and takes_part_in(session)
);

-- How each of the caller's contacts can be reached, without their address or tokens.
create function contact_reach()
returns table (contact_id uuid, has_device boolean, email_confirmed boolean, last_seen_at timestamptz)
language sql stable security definer set search_path = public as $$
  select a.user_id, exists (select from push_tokens t where t.user_id = a.user_id),
    a.email_confirmed_at is not null, a.last_seen_at
  from emergency_contacts e join accounts a on a.user_id = e.contact_id
  where e.diver_id = current_member()
$$;

grant execute on function takes_part_in, is_own_session, is_open_alert, shows_position, alert_blood_type, contact_reach
  to nefes_member;
