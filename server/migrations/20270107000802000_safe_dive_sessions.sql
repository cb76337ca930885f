-- Whatever changes a session, its delivery rows and live events commit with the change.

-- Starting a session, changing contacts and leaving take turns for each diver.
create function lock_diver(diver uuid) returns void
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('diver ' || diver, 0));
end $$;

create function contacts_on(session uuid) returns uuid[]
language plpgsql as $$
begin
  return array(select contact_id from session_contacts where session_id = session);
end $$;

-- A Start that is sent again inserts nothing, however late it comes.
create function admit_session() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform lock_diver(new.user_id);
  if exists (select from dive_sessions where id = new.id and user_id = new.user_id) then return null; end if;
  if (select leaving from users where id = new.user_id) then perform refuse('account_leaving'); end if;
  if now() > new.end_at + make_interval(mins => new.grace_min) then perform refuse('deadline_passed'); end if;
  new.state := case when new.start_at <= now() then 'active' else 'scheduled' end;
  return new;
end $$;
create trigger admit_session before insert on dive_sessions for each row execute function admit_session();

-- The diver may end or lengthen a running session, and anyone on an alert may resolve it. Only the job alerts.
create function guard_session_change() returns trigger
language plpgsql as $$
declare
  by_diver boolean := old.user_id = current_member();
  allowed boolean := case
    when old.state in ('scheduled', 'active') then
      by_diver and new.state in (old.state, 'surfaced', 'cancelled') and new.end_at >= old.end_at
    when old.state = 'alerted' then
      new.state = 'resolved' and new.end_at = old.end_at and (by_diver or new.surfaced_at is null)
  end;
begin
  if allowed is not true then perform refuse('forbidden'); end if;
  return new;
end $$;
create trigger guard_session_change before update of state, end_at, surfaced_at on dive_sessions
  for each row when (current_user = 'nefes_member') execute function guard_session_change();

create function stamp_session() returns trigger
language plpgsql as $$
begin
  if new.end_at > old.end_at then new.reminded := false; end if;
  if new.state <> old.state then
    if new.state = 'alerted' then new.alerted_at := now(); end if;
    if new.state = 'resolved' then new.resolved_by := current_member(); end if;
    -- Not now(): this transaction may have begun before the alert that it ends.
    if new.state in ('surfaced', 'resolved', 'cancelled') then new.ended_at := clock_timestamp(); end if;
  end if;

  -- Never set in the past, so that an old due_at always means that the job is behind.
  new.due_at := case
    when new.state = 'scheduled' then greatest(now(), new.start_at)
    when new.state = 'active' and not new.reminded then greatest(now(), new.end_at)
    when new.state = 'active' then greatest(now(), new.end_at + make_interval(mins => new.grace_min))
  end;
  if new.due_at is not null then perform pg_notify('nefes_deadlines', ''); end if;
  return new;
end $$;
-- Triggers fire in the order of their names, so this one sees the state that admit_session gave.
create trigger stamp_session before insert or update on dive_sessions for each row execute function stamp_session();

create function enlist_contacts() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  insert into session_contacts (session_id, contact_id)
  select new.id, contact_id from emergency_contacts where diver_id = new.user_id;
  if not found then perform refuse('no_contacts'); end if;
  return null;
end $$;
create trigger enlist_contacts after insert on dive_sessions for each row execute function enlist_contacts();

-- Alerts each contact on the session who has not been alerted yet.
create function alert_contacts(session uuid) returns void
language plpgsql as $$
declare
  contacts uuid[];
begin
  with alerted as (
    update session_contacts set alerted_at = now(), repeat_at = now() + interval '5 minutes'
    where session_id = session and alerted_at is null returning contact_id
  )
  select array_agg(contact_id) into contacts from alerted;
  perform queue_urgent_notice('safety.alert', '{push,message,mail}', contacts, session);
  perform publish(contacts, json_build_object('type', 'safety.alert', 'sessionId', session));
end $$;

-- Also to a contact who was alerted and then removed. The repeats stop first, so that none follows the all-clear.
create function sound_all_clear(session uuid) returns void
language plpgsql as $$
begin
  update session_contacts set repeat_at = null where session_id = session;
  perform queue_urgent_notice('safety.allClear', '{push,message,mail}', array(
    select unnest(contacts_on(session))
    union select user_id from deliveries where subject_id = session and kind = 'safety.alert'
  ), session);
end $$;

create function report_session() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  contacts uuid[] := contacts_on(new.id);
begin
  if new.state is distinct from old.state then
    if new.state = 'active' and new.announce_start then
      perform queue_notice('safety.started', 'push', contact, new.id) from unnest(contacts) contact;
    elsif new.state = 'alerted' then
      perform alert_contacts(new.id);
      perform queue_notice('safety.contactsAlerted', 'push', new.user_id, new.id);
    elsif new.state = 'resolved' then
      perform sound_all_clear(new.id);
    end if;
  end if;
  if new.state = 'active' and new.reminded and not old.reminded then
    perform queue_urgent_notice('safety.timeUp', '{push}', array[new.user_id], new.id);
  end if;
  perform publish(contacts || new.user_id, '{"type":"safety.changed"}');
  return null;
end $$;
create trigger report_session after insert or update of state, end_at, reminded on dive_sessions
  for each row execute function report_session();

-- A ping, an answer to the alert, or a contact who joins or leaves.
create function report_session_detail() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform publish(contacts_on(id) || user_id, '{"type":"safety.changed"}')
  from dive_sessions where id = coalesce(new.session_id, old.session_id) and ended_at is null;
  return null;
end $$;
create trigger report_session_detail after insert on location_pings
  for each row execute function report_session_detail();
create trigger report_session_detail
  after insert or delete or update of stepped_down, opened_at, on_it_at, called112_at on session_contacts
  for each row execute function report_session_detail();
