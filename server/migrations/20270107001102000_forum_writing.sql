create function writing_member() returns uuid
language plpgsql as $$
begin
  if not may_write() then perform refuse('suspended'); end if;
  return current_member();
end $$;

-- Locks the topic before the post, as a reply does.
create function lock_own_post(post uuid) returns posts
language plpgsql as $$
declare
  author uuid := writing_member();
  own posts;
begin
  perform from topics where id = (select topic_id from posts where id = post) for no key update;
  select * into own from posts where id = post and visible for no key update;
  if not found then perform refuse('not_found'); end if;
  if own.author_id is distinct from author then perform refuse('forbidden'); end if;
  return own;
end $$;

-- The title is taken only from an opening post.
create function edit_post(post uuid, new_body text, new_title text) returns void
language plpgsql security definer set search_path = public as $$
declare
  own posts := lock_own_post(post);
  retitled boolean;
begin
  update topics set title = new_title where id = own.topic_id and own.position = 0 and title <> new_title;
  retitled := found;
  update post_bodies set body = new_body where post_id = post and (retitled or body <> new_body);
  if not found then return; end if;
  if (select locked from topics where id = own.topic_id) then perform refuse('topic_locked'); end if;
  update posts set edited_at = now() where id = post;
end $$;

-- A second call with the same id is a retry. It posts nothing new, but keeps what was typed in between.
create function open_topic(topic uuid, category integer, title text, body text) returns uuid
language plpgsql security definer set search_path = public as $$
declare
  author uuid := writing_member();
  opening uuid;
begin
  insert into topics (id, category_id, author_id, title) values (topic, category, author, title)
  on conflict do nothing;
  if not found then
    select id into opening from posts where topic_id = topic and position = 0;
    perform edit_post(opening, body, title);
    return opening;
  end if;

  insert into posts (topic_id, position, author_id) values (topic, 0, author) returning id into opening;
  insert into post_bodies (post_id, body) values (opening, body);
  insert into topic_reads (user_id, topic_id, position) values (author, topic, 0);
  return opening;
end $$;

-- Retried like `open_topic`. Replies to one topic take turns on its row, which gives each its position.
create function write_reply(post uuid, topic uuid, body text, quoted uuid) returns void
language plpgsql security definer set search_path = public as $$
declare
  author uuid := writing_member();
  parent topics;
  quoted_author uuid;
begin
  select * into parent from topics where id = topic for no key update;
  if not found then perform refuse('not_found'); end if;
  if exists (select from posts where id = post and topic_id = topic) then
    perform edit_post(post, body, null);
    return;
  end if;
  if parent.hidden then perform refuse('topic_removed'); end if;
  if parent.locked then perform refuse('topic_locked'); end if;
  if quoted is not null then
    select author_id into quoted_author from posts where id = quoted and topic_id = topic and visible;
    if not found then perform refuse('quote_unavailable'); end if;
  end if;

  update topics set
    reply_count = reply_count + 1,
    last_position = last_position + 1,
    last_post_at = greatest(last_post_at, clock_timestamp()),
    last_written_in = pg_current_xact_id()
  where id = topic returning * into parent;
  insert into posts (id, topic_id, position, author_id, quoted_post_id, created_at)
  values (post, topic, parent.last_position, author, quoted, parent.last_post_at);
  insert into post_bodies (post_id, body) values (post, body);
  insert into topic_reads (user_id, topic_id, position) values (author, topic, parent.last_position)
  on conflict (user_id, topic_id) do update set position = excluded.position;

  perform queue_notice(case when told = quoted_author then 'forum.quote' else 'forum.reply' end, 'push', told, post)
  from (values (quoted_author), (nullif(parent.author_id, quoted_author))) recipients (told)
  where told <> author and not exists (select from blocks where blocker_id = told and blocked_id = author);
end $$;

-- A topic goes when the last of its posts does. Not granted to requests.
create function delete_posts(ids uuid[]) returns void
language plpgsql as $$
begin
  update posts set deleted = true where id = any(ids) and not deleted;
  delete from topics t
  where id in (select topic_id from posts where id = any(ids))
    and not exists (select from posts where topic_id = t.id and not deleted);
end $$;

create function delete_own_post(post uuid) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform lock_own_post(post);
  perform delete_posts(array[post]);
end $$;

-- Gives the post's like count. The count is kept here and not by a trigger on likes, so that erasing a member
-- takes no points from those whom they liked.
create function set_like(post uuid, liked boolean) returns integer
language plpgsql security definer set search_path = public as $$
declare
  member uuid := writing_member();
  target posts;
begin
  select * into target from posts where id = post and visible for no key update;
  if not found then perform refuse('not_found'); end if;
  if target.author_id = member then perform refuse('own_post'); end if;

  if liked then
    insert into likes (post_id, user_id) values (post, member) on conflict do nothing;
  else
    delete from likes where post_id = post and user_id = member;
  end if;
  if found then
    update posts set like_count = like_count + count_change(not liked, liked) where id = post returning * into target;
  end if;
  return target.like_count;
end $$;

-- Lets a link to a hidden topic say why it opens nothing.
create function is_topic_hidden(topic uuid) returns boolean
language sql stable security definer set search_path = public
return exists (select from topics where id = topic and hidden);

grant execute on function open_topic, write_reply, edit_post, delete_own_post, set_like, is_topic_hidden
  to nefes_member;
