-- Numbers every change of a dive log. Devices ask for the changes after the last number that they saw.
create sequence dive_changes;

-- The bounds are those of domain/dives/schemas.ts.
create table dives (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- ISO 8601 as it was sent, since a timestamptz forgets the offset. started_at is the same moment, to sort by.
  date text not null,
  started_at timestamptz(3) not null,
  location_name text not null check (length(location_name) <= 120),
  lat float8 check (lat between -90 and 90),
  lng float8 check (lng between -180 and 180),
  duration_min integer not null check (duration_min between 1 and 1440),
  max_depth_m float8 not null check (max_depth_m between 0.1 and 300),
  water_temp_c float8 check (water_temp_c between -3 and 45),
  visibility_m float8 check (visibility_m between 0 and 100),
  descent_count integer check (descent_count between 1 and 1000),
  longest_descent_s integer check (longest_descent_s between 1 and 900),
  notes text check (length(notes) <= 5000),
  imported boolean not null default false,
  has_profile boolean not null default false,
  version integer not null default 1,
  edit_id uuid,
  change bigint not null,
  created_at timestamptz(3) not null default now(),
  check ((lat is null) = (lng is null))
);
create index on dives (user_id, started_at, id);
create index on dives (user_id, change);

create table catches (
  dive_id uuid references dives on delete cascade,
  position integer check (position between 1 and 50),
  id uuid not null,
  species text not null check (length(species) between 1 and 80),
  count integer not null check (count between 1 and 999),
  weight_kg float8 check (weight_kg between 0.001 and 1000),
  length_cm float8 check (length_cm between 1 and 500),
  primary key (dive_id, position)
);

-- Only the id of a deleted dive is kept, so that a phone that was away for a year cannot bring it back.
create table deleted_dives (
  user_id uuid references users on delete cascade,
  id uuid,
  change bigint not null,
  deleted_at timestamptz(3) not null default now(),
  primary key (user_id, id)
);
create index on deleted_dives (user_id, change);

-- For a request that reads a dive before it writes. It is the lock that number_dive_change takes.
create function lock_dive_log() returns void
language plpgsql security definer set search_path = public as $$
begin
  perform from users where id = current_member() for no key update;
end $$;
grant execute on function lock_dive_log to nefes_member;

-- The member's row stays locked from before the number is drawn until the commit. So one member's changes
-- commit in the order of their numbers, and a cursor never passes one that is still to commit.
create function number_dive_change() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform from users where id = new.user_id for no key update;
  new.change := nextval('dive_changes');
  perform publish(array[new.user_id], '{"type":"dives.changed"}');
  return new;
end $$;
create trigger number_change before insert or update on dives for each row execute function number_dive_change();
create trigger number_change before insert on deleted_dives for each row execute function number_dive_change();

-- Triggers run by name, so this one has the lock of number_change.
create function prepare_dive() returns trigger
language plpgsql as $$
begin
  if exists (select from deleted_dives where user_id = new.user_id and id = new.id) then
    perform refuse('dive_deleted');
  end if;
  new.started_at := new.date::timestamptz;
  return new;
end $$;
create trigger prepare_dive before insert or update on dives for each row execute function prepare_dive();

-- The ledger keeps an award after it is taken back, so deleting a dive frees none of the day's three.
create function award_dive() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  day_start timestamptz := date_trunc('day', now()::timestamptz(3), 'Europe/Istanbul');
begin
  if (
    select count(*) from point_events
    where user_id = new.user_id and reason = 'dive' and delta > 0
      and at >= day_start and at < day_start + interval '24 hours'
  ) < 3 then
    perform set_points(new.user_id, 'dive', new.id, 1);
  end if;
  return null;
end $$;
create trigger award_dive after insert on dives for each row when (not new.imported) execute function award_dive();

-- When the dive goes because its member is erased, the member's row is already gone and nothing is written.
create function record_deleted_dive() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  insert into deleted_dives (user_id, id) select id, old.id from users where id = old.user_id on conflict do nothing;
  perform set_points(old.user_id, 'dive', old.id, 0);
  return null;
end $$;
create trigger record_deleted_dive after delete on dives for each row execute function record_deleted_dive();
create trigger delete_attachments after delete on dives for each row execute function delete_attachments('dive');

-- A fishing spot is a secret: no policy opens a dive to friends or staff. Suspension does not close the log.
alter table dives enable row level security;
grant select, delete,
  insert (id, user_id, date, location_name, lat, lng, duration_min, max_depth_m, water_temp_c, visibility_m,
    descent_count, longest_descent_s, notes, imported, has_profile, edit_id),
  update (date, location_name, lat, lng, duration_min, max_depth_m, water_temp_c, visibility_m,
    descent_count, longest_descent_s, notes, version, edit_id)
  on dives to nefes_member;
create policy own on dives using (user_id = (select current_member()));

alter table catches enable row level security;
grant select, insert, delete on catches to nefes_member;
create policy own on catches using (exists (select from dives where dives.id = dive_id));

alter table deleted_dives enable row level security;
grant select, insert (user_id, id) on deleted_dives to nefes_member;
create policy own on deleted_dives using (user_id = (select current_member()));

create policy attach_to_own_dive on media for update
  with check (parent_type = 'dive' and exists (select from dives where dives.id = parent_id));
