create function admit_contact() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if new.contact_id = new.diver_id then perform refuse('not_yourself'); end if;
  select f.friendship_id into new.friendship_id
  from friends f join users u on u.id = f.friend_id
  where f.user_id = new.diver_id and f.friend_id = new.contact_id and not u.leaving;
  if not found then perform refuse('not_friends'); end if;

  perform lock_diver(new.diver_id);
  if (select count(*) from emergency_contacts where diver_id = new.diver_id and contact_id <> new.contact_id) >= 5 then
    perform refuse('too_many_contacts');
  end if;
  return new;
end $$;
create trigger admit_contact before insert on emergency_contacts for each row execute function admit_contact();

-- The diver's open session, if any. Its state cannot change until the caller commits.
create function lock_open_session(diver uuid) returns setof dive_sessions
language plpgsql as $$
begin
  perform lock_diver(diver);
  return query select * from dive_sessions where user_id = diver and ended_at is null for no key update;
end $$;

create function tell_of_role(kind text, recipient uuid, other uuid) returns void
language plpgsql as $$
begin
  perform queue_notice(kind, way, recipient, other) from unnest(array['push', 'message']) way;
end $$;

-- A new contact joins a dive that is under way, and its alert if it has one.
create function welcome_contact() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  session dive_sessions;
begin
  select * into session from lock_open_session(new.diver_id);
  if found then
    insert into session_contacts (session_id, contact_id) values (session.id, new.contact_id)
    on conflict (session_id, contact_id) do update set stepped_down = false;
    if session.state = 'alerted' then perform alert_contacts(session.id); end if;
  end if;
  perform tell_of_role('safety.chosen', new.contact_id, new.diver_id);
  perform publish(array[new.diver_id, new.contact_id], '{"type":"safety.changed"}');
  return null;
end $$;
create trigger welcome_contact after insert on emergency_contacts for each row execute function welcome_contact();

-- The diver's own choice takes effect at once, unless it would leave the dive with nobody to alert.
create function take_off_open_session(diver uuid, contact uuid) returns void
language plpgsql as $$
declare
  session uuid := (select id from lock_open_session(diver));
begin
  delete from session_contacts where session_id = session and contact_id = contact;
  if not found then return; end if;
  if contacts_on(session) = '{}' then perform refuse('last_contact'); end if;
  perform publish(array[contact], '{"type":"safety.changed"}');
end $$;

-- Runs however the role ends: by removal, stepping down, unfriending, a block or a deletion request.
create function release_contact() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  session uuid;
begin
  -- In an erasure there is nobody left to tell, or to tell of.
  if (select count(*) from users where id in (old.diver_id, old.contact_id)) < 2 then return null; end if;

  if current_member() = old.diver_id then
    perform take_off_open_session(old.diver_id, old.contact_id);
  else
    session := (select id from lock_open_session(old.diver_id));
    update session_contacts set stepped_down = true where session_id = session and contact_id = old.contact_id;
    if found then perform tell_of_role('safety.staysOn', old.contact_id, old.diver_id); end if;
    perform tell_of_role('safety.contactLeft', old.diver_id, old.contact_id);
  end if;
  perform publish(array[old.diver_id, old.contact_id], '{"type":"safety.changed"}');
  return null;
end $$;
create trigger release_contact after delete on emergency_contacts for each row execute function release_contact();

-- Removing and blocking also reach someone who has stepped down, and is only on the running dive.
create function remove_contact(contact uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
  delete from emergency_contacts where diver_id = current_member() and contact_id = contact;
  perform take_off_open_session(current_member(), contact);
end $$;

create function remove_blocked_contact() returns trigger
language plpgsql as $$
begin
  perform remove_contact(new.blocked_id);
  return null;
end $$;
create trigger remove_blocked_contact after insert on blocks for each row execute function remove_blocked_contact();

-- A test takes the same rows, senders and channels as a real alert.
create function send_test_alert() returns void
language plpgsql security definer set search_path = public as $$
declare
  contacts uuid[];
begin
  with tested as (
    update emergency_contacts set test_sent_at = now(), test_answered_at = null
    where diver_id = current_member() returning contact_id
  )
  select array_agg(contact_id) into contacts from tested;
  if contacts is null then perform refuse('no_contacts'); end if;
  perform queue_urgent_notice('safety.test', '{push,message,mail}', contacts, current_member());
  perform publish(contacts || current_member(), '{"type":"safety.changed"}');
end $$;

create function answer_test_alert(diver uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
  update emergency_contacts set test_answered_at = coalesce(test_answered_at, now())
  where diver_id = diver and contact_id = current_member() and test_sent_at is not null;
  if not found then perform refuse('not_found'); end if;
  perform publish(array[diver, current_member()], '{"type":"safety.changed"}');
end $$;

grant execute on function remove_contact, send_test_alert, answer_test_alert to nefes_member;
