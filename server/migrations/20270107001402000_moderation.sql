-- Staff also look after what they wrote themselves, but a moderator cannot undo what another did to it.
create function require_power_over_content(author uuid, topic uuid) returns void
language plpgsql as $$
begin
  if outranks(author) then return; end if;
  if author = current_member() and (has_role('admin') or not exists (
    select from staff_actions where member_id = author and topic_id = topic and actor_id is distinct from author
      and kind <> 'report.dismiss'
  )) then return; end if;
  perform refuse('outranked');
end $$;

create function close_reports(kind report_target, target uuid, outcome text) returns void
language plpgsql as $$
begin
  update reports set status = outcome, decided_at = now()
  where target_id = target and target_type = kind and status = 'open';
end $$;

-- A null leaves that column as it is. Only what really changes is logged; the forum's triggers do the rest.
create function moderate_topic(topic uuid, hide boolean, lock boolean, pin boolean, category integer) returns void
language plpgsql security definer set search_path = public as $$
declare
  was topics;
begin
  perform require_duty('moderator');
  select * into was from topics where id = topic for no key update;
  if not found then perform refuse('not_found'); end if;
  perform require_power_over_content(was.author_id, topic);

  update topics set hidden = coalesce(hide, hidden), locked = coalesce(lock, locked), pinned = coalesce(pin, pinned),
    category_id = coalesce(category, category_id)
  where id = topic;
  if hide then perform close_reports('topic', topic, 'actioned'); end if;

  perform log_staff_action(case when wanted then done else undone end, was.author_id, topic => topic)
  from (values
    (hide, was.hidden, 'topic.hide', 'topic.restore'),
    (lock, was.locked, 'topic.lock', 'topic.unlock'),
    (pin, was.pinned, 'topic.pin', 'topic.unpin')
  ) switches (wanted, held, done, undone)
  where wanted <> held;
  perform log_staff_action('topic.move', was.author_id, both_names(name, name_tr), topic)
  from categories where id = category and id <> was.category_id;
end $$;

-- Locks the topic before the post, as the forum's writes do.
create function moderate_post(post uuid, hide boolean) returns void
language plpgsql security definer set search_path = public as $$
declare
  was posts;
begin
  perform require_duty('moderator');
  perform from topics where id = (select topic_id from posts where id = post) for no key update;
  select * into was from posts where id = post and not deleted for no key update;
  if not found then perform refuse('not_found'); end if;
  perform require_power_over_content(was.author_id, was.topic_id);
  if was.hidden = hide then return; end if;

  update posts set hidden = hide where id = post;
  if hide then perform close_reports('post', post, 'actioned'); end if;
  perform log_staff_action(
    case when hide then 'post.hide' else 'post.restore' end, was.author_id, topic => was.topic_id, post => post
  );
end $$;

-- Two who decide the reports on one target take turns, and the second is told that it is done.
create function take_report(report uuid) returns reports
language plpgsql as $$
declare
  taken reports;
begin
  perform require_duty('moderator');
  perform pg_advisory_xact_lock(hashtextextended('report ' || target_id, 0)) from reports where id = report;
  select * into taken from reports where id = report and judges_reports_on(author_id);
  if not found then perform refuse('not_found'); end if;
  if taken.status <> 'open' then perform refuse('report_decided'); end if;
  return taken;
end $$;

create function dismiss_report(report uuid) returns void
language plpgsql security definer set search_path = public as $$
declare
  taken reports := take_report(report);
begin
  perform close_reports(taken.target_type, taken.target_id, 'dismissed');
  perform log_staff_action(
    'report.dismiss', taken.author_id, jsonb_build_object('reason', taken.reason), taken.topic_id,
    case taken.target_type when 'post' then taken.target_id end
  );
end $$;

-- The author may have deleted the post or topic since. The reports are closed all the same.
create function hide_reported(report uuid) returns void
language plpgsql security definer set search_path = public as $$
declare
  taken reports := take_report(report);
begin
  perform require_power_over_content(taken.author_id, taken.topic_id);
  case taken.target_type
  when 'post' then
    perform moderate_post(id, true) from posts where id = taken.target_id and not (deleted or hidden);
    if not found then perform log_staff_action('post.hide', taken.author_id, topic => taken.topic_id); end if;
  when 'topic' then
    perform moderate_topic(id, true, null, null, null) from topics where id = taken.target_id and not hidden;
    if not found then perform log_staff_action('topic.hide', taken.author_id); end if;
  when 'user' then
    update users set bio = null, avatar_id = null where id = taken.target_id;
    perform publish(array[taken.target_id], '{"type":"me.changed"}');
    perform log_staff_action('member.clear', taken.author_id);
  when 'message' then
    update messages set hidden = true where id = taken.target_id;
    perform log_staff_action('message.remove', taken.author_id);
  end case;
  perform close_reports(taken.target_type, taken.target_id, 'actioned');
end $$;

create function suspend_reported(report uuid, hide boolean, member uuid, days integer, reason text, words jsonb)
returns void
language plpgsql security definer set search_path = public as $$
declare
  taken reports := take_report(report);
begin
  if taken.author_id is distinct from member then perform refuse('not_found'); end if;
  if hide then perform hide_reported(report); end if;
  perform suspend_member(member, days, reason, words);
  perform close_reports(taken.target_type, taken.target_id, 'actioned');
end $$;

grant execute on function moderate_topic, moderate_post, dismiss_report, hide_reported, suspend_reported
  to nefes_member;
