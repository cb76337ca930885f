create type media_parent as enum ('post', 'dive', 'message', 'avatar');

-- A photo or a video. It starts as an upload with no parent, and is attached once.
create table media (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('photo', 'video')),
  content_type text not null check (content_type in ('image/jpeg', 'video/mp4', 'video/webm')),
  size_bytes integer not null check (size_bytes > 0),
  width integer not null,
  height integer not null,
  duration_s real,
  parent_type media_parent,
  parent_id uuid,
  position integer not null default 0,
  -- Set while moderators hide the parent. Links that members already hold then stop working.
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  check ((parent_type is null) = (parent_id is null))
);
create index on media (owner_id) include (size_bytes);
create index on media (parent_id, position);

-- Files to remove. An upload is listed before its first byte is written and struck off with the insert of its
-- row, and a row's deletion lists it again, so no crash leaves a file behind.
create table discarded_files (
  id uuid primary key,
  due_at timestamptz(3) not null default '-infinity'
);
alter table discarded_files enable row level security;

create function accept_upload() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('media ' || new.owner_id, 0));
  if (select sum(size_bytes) from media where owner_id = new.owner_id) + new.size_bytes > 10 * 1024 ^ 3 then
    perform refuse('media_storage_full');
  end if;
  delete from discarded_files where id = new.id;
  return new;
end $$;
create trigger accept_upload before insert on media for each row execute function accept_upload();

create function discard_files() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  insert into discarded_files (id) values (old.id) on conflict do nothing;
  perform pg_notify('nefes_discarded_files', '');
  return null;
end $$;
create trigger discard_files after delete on media for each row execute function discard_files();

create function keep_media_parent() returns trigger
language plpgsql as $$
begin
  perform refuse('media_unavailable');
end $$;
create trigger keep_media_parent before update on media for each row
  when (old.parent_id is not null and (old.parent_type, old.parent_id) is distinct from (new.parent_type, new.parent_id))
  execute function keep_media_parent();

-- For a parent's table: `after delete ... for each row execute function delete_attachments('dive')`.
create function delete_attachments() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  delete from media where parent_type = tg_argv[0]::media_parent and parent_id = old.id;
  return null;
end $$;

-- Null for the empty side of a left join.
create function media_card(m media) returns json
language sql stable
return case when m.id is not null then
  json_build_object('id', m.id, 'kind', m.kind, 'sizeBytes', m.size_bytes, 'width', m.width, 'height', m.height,
    'durationS', m.duration_s, 'hidden', m.hidden)
end;
grant execute on function media_card to nefes_member;

alter table users add constraint media_unavailable foreign key (avatar_id) references media on delete set null;
create index on users (avatar_id) where avatar_id is not null;

create function swap_avatar() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  delete from media where id = old.avatar_id;
  if new.avatar_id is not null then
    update media set parent_type = 'avatar', parent_id = new.id
    where id = new.avatar_id and owner_id = new.id and kind = 'photo' and parent_id is null;
    if not found then perform refuse('media_unavailable'); end if;
  end if;
  return null;
end $$;
create trigger swap_avatar after update of avatar_id on users for each row
  when (old.avatar_id is distinct from new.avatar_id) execute function swap_avatar();

-- A parent's migration adds a policy `for update with check (parent_type = '...' and <the member may add to
-- parent_id>)` and, where others see the parent, one `for select using (parent_type = '...' and <they may>)`.
alter table media enable row level security;
grant select, insert (id, owner_id, kind, content_type, size_bytes, width, height, duration_s),
  update (parent_type, parent_id, position), delete on media to nefes_member;
create policy owner_reads on media for select using (owner_id = (select current_member()));
create policy owner_uploads on media for insert with check (owner_id = (select current_member()));
create policy owner_attaches on media for update using (owner_id = (select current_member())) with check (false);
create policy owner_deletes on media for delete using (owner_id = (select current_member()));
create policy only_owner_attaches on media as restrictive for update using (owner_id = (select current_member()));
create policy hidden_from_members on media as restrictive using (not hidden or (select has_role('moderator')));
