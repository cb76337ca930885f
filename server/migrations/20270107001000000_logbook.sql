-- What an import knows of a dive beyond its entry.
create table dive_sources (
  dive_id uuid primary key references dives on delete cascade,
  -- Of the dive as the file had it, so that the file is still recognised after the member edits the entry.
  fingerprint text not null,
  -- From a watch: the DiveProfile of domain/logbook/profile.ts.
  depth_profile json
);

alter table dive_sources enable row level security;
grant select, insert on dive_sources to nefes_member;
create policy own on dive_sources using (exists (select from dives where dives.id = dive_id));
