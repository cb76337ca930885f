-- A total is the sum of its subject's rows: 'members', 'posts', or 'topics <category id>'.
create table forum_tallies (
  id integer primary key generated always as identity,
  subject text not null,
  total bigint not null
) with (fillfactor = 20);
create index on forum_tallies (subject);
insert into forum_tallies (subject, total) select 'members', count(*) from users;

alter table forum_tallies enable row level security;
grant select on forum_tallies to nefes_member;
create policy members_read on forum_tallies for select using ((select current_member()) is not null);

-- Adds to a row that no other transaction holds, or to a new one, so writers never wait for each other here.
create function tally(counted text, change integer) returns void
language plpgsql as $$
begin
  if change = 0 then return; end if;
  update forum_tallies set total = total + change
  where id = (select id from forum_tallies where subject = counted limit 1 for no key update skip locked);
  if not found then
    insert into forum_tallies (subject, total) values (counted, change);
  end if;
end $$;

-- 1 when a row starts to count, -1 when it stops. Null stands for a row that does not exist.
create function count_change(counted boolean, counts boolean) returns integer
language sql immutable
return (counts is true)::integer - (counted is true)::integer;

create function tally_member() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform tally('members', count_change(not old.leaving, not new.leaving));
  return null;
end $$;
create trigger tally_member after insert or delete or update of leaving on users
  for each row execute function tally_member();

create function tally_topic() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if not old.hidden then perform tally('topics ' || old.category_id, -1); end if;
  if not new.hidden then perform tally('topics ' || new.category_id, 1); end if;
  return null;
end $$;
create trigger tally_topic after insert or delete or update of category_id, hidden on topics
  for each row execute function tally_topic();

-- A like locks its post and then that post's author. Taking all the locks in the same order avoids a deadlock.
create function hide_posts_with_topic() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  perform from posts where topic_id = new.id for no key update;
  perform from users where id in (select author_id from posts where topic_id = new.id) order by id for no key update;
  update posts set topic_hidden = new.hidden where topic_id = new.id;
  return null;
end $$;
create trigger hide_posts_with_topic after update of hidden on topics
  for each row when (old.hidden <> new.hidden) execute function hide_posts_with_topic();

-- `write_reply` counts a new reply itself, in the statement that gives it its position.
create function recount_topic() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  stood boolean := not (old.hidden or old.deleted);
  stands boolean := not (new.hidden or new.deleted);
begin
  update topics set
    reply_count = reply_count + count_change(stood and old.position > 0, stands and new.position > 0),
    posts_with_media = posts_with_media + count_change(stood and old.has_media, stands and new.has_media)
  where id = new.topic_id;
  return null;
end $$;
create trigger recount_topic after update of hidden, deleted, has_media on posts
  for each row execute function recount_topic();

create function settle_post_points() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  counts integer := new.visible::integer;
begin
  if old.visible is distinct from new.visible then
    perform tally('posts', count_change(old.visible, new.visible));
    if new.position = 0 then
      perform set_points(new.author_id, 'topic', new.topic_id, counts);
    else
      perform set_points(new.author_id, 'reply', new.id, counts);
    end if;
  end if;
  if old.like_count > 0 or new.like_count > 0 then
    perform set_points(new.author_id, 'likeReceived', new.id, new.like_count * counts);
  end if;
  return null;
end $$;
create trigger settle_post_points after insert or update of hidden, topic_hidden, deleted, like_count on posts
  for each row execute function settle_post_points();

create function withhold_post_content() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if new.deleted then
    delete from post_bodies where post_id = new.id;
    delete from likes where post_id = new.id;
    delete from media where parent_type = 'post' and parent_id = new.id;
  else
    update post_bodies set hidden = not new.visible where post_id = new.id;
    update media set hidden = not new.visible where parent_type = 'post' and parent_id = new.id;
  end if;
  return null;
end $$;
create trigger withhold_post_content after update of hidden, topic_hidden, deleted on posts
  for each row execute function withhold_post_content();

create function note_post_media() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  post uuid := coalesce(new.parent_id, old.parent_id);
  attached integer := (select count(*) from media where parent_type = 'post' and parent_id = post);
begin
  if attached > 10 then perform refuse('invalid'); end if;
  update posts set has_media = attached > 0 where id = post and has_media <> (attached > 0);
  return null;
end $$;
create trigger note_post_media_added after update of parent_id on media
  for each row when (new.parent_type = 'post') execute function note_post_media();
create trigger note_post_media_removed after delete on media
  for each row when (old.parent_type = 'post') execute function note_post_media();
