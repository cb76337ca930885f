-- Refuses if this member is the last admin. Two who step down or leave at once take turns, and the second
-- then sees that the first has gone.
create function keep_an_admin(going uuid) returns void
language plpgsql as $$
declare
  held member_role;
begin
  select role into held from users where id = going for no key update;
  if held is distinct from 'admin' then return; end if;
  perform pg_advisory_xact_lock(hashtextextended('last admin', 0));
  if not exists (select from users where role = 'admin' and not leaving and id <> going) then
    perform refuse('last_admin');
  end if;
end $$;
create index on users (role) where role <> 'member';

-- Not granted to requests: set_role and the operator's command call it.
create function apply_role(member uuid, wanted member_role, by_operator boolean) returns void
language plpgsql as $$
declare
  held member_role;
begin
  select role into held from users where id = member and not leaving for no key update;
  if not found then perform refuse('not_found'); end if;
  if held = wanted then return; end if;
  perform keep_an_admin(member);
  -- Nobody could lift an admin's suspension.
  if wanted > held and exists (select from accounts where user_id = member and suspended_until > now()) then
    perform refuse('promoting_suspended');
  end if;

  update users set role = wanted where id = member;
  perform log_staff_action('member.role', member, jsonb_build_object('role', wanted, 'byOperator', by_operator));
  perform publish(array[member], '{"type":"me.changed"}');
end $$;

-- An admin can step down, but cannot demote another admin.
create function set_role(member uuid, wanted member_role) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform require_duty('admin');
  if member <> current_member() then perform require_power_over(member); end if;
  perform apply_role(member, wanted, false);
end $$;
grant execute on function set_role to nefes_member;
