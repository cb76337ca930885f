-- Requests run as nefes_member, which owns nothing and cannot bypass row-level security.
-- Roles belong to the whole cluster, so another database may have made it, or be making it now.
do $$
begin
  if not exists (select from pg_roles where rolname = 'nefes_member') then
    create role nefes_member nologin nobypassrls;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$
declare
  migrator text := current_user;
begin
  set local role nefes_member;
  execute format('set local role %I', migrator);
exception when insufficient_privilege then
  grant nefes_member to current_user;
end $$;

grant usage on schema public to nefes_member;

-- A request can call only the functions that a migration grants to it.
alter default privileges revoke execute on functions from public;

create function current_member() returns uuid
language sql stable
return nullif(current_setting('nefes.member', true), '')::uuid;

-- Ends the request with one of the API's error codes.
create function refuse(code text) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'NF001', message = code;
end $$;

grant execute on function current_member, refuse to nefes_member;

-- The columns are those that rate-limiter-flexible expects. Keys are keyed hashes.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
alter table rate_limits enable row level security;

-- Sends an event to these members' sockets at commit. A NOTIFY holds 8,000 bytes, hence 100 members each.
create function publish(recipients uuid[], event json) returns void
language plpgsql as $$
begin
  for head in 1 .. coalesce(cardinality(recipients), 0) by 100 loop
    perform pg_notify('nefes_events', json_build_object('to', recipients[head : head + 99], 'event', event)::text);
  end loop;
end $$;
grant execute on function publish to nefes_member;
