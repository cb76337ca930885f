create type report_target as enum ('post', 'topic', 'user', 'message');

create table reports (
  id uuid primary key,
  reporter_id uuid not null references users on delete cascade,
  target_type report_target not null,
  target_id uuid not null,
  -- Whose content it is. Erasing them deletes the report with its preview.
  author_id uuid references users on delete cascade,
  topic_id uuid references topics on delete set null,
  reason text not null check (
    reason in ('dangerousAdvice', 'illegalCatch', 'sellingCatch', 'exposingSpot', 'abuse', 'spam', 'other')
  ),
  note text,
  -- The target's title and text when it was reported, as JSON. It may be a private message.
  preview_sealed text not null,
  media_ids uuid[] not null,
  status text not null default 'open' check (status in ('open', 'dismissed', 'actioned')),
  created_at timestamptz(3) not null default now(),
  decided_at timestamptz(3),
  check ((status = 'open') = (decided_at is null)),
  constraint not_yourself check (reporter_id <> author_id)
);
create unique index on reports (target_id, target_type, reporter_id) where status = 'open';
create index on reports (reporter_id);
create index on reports (author_id);
create index on reports (topic_id);
create index on reports (decided_at);

-- Takes only what the reporter can see. Gives the report's id, which is the earlier one's while that is open.
create function file_report(report uuid, kind report_target, target uuid, why text, details text, preview text)
returns uuid
language plpgsql security definer set search_path = public as $$
declare
  reporter uuid := writing_member();
  author uuid;
  topic uuid;
  parent uuid := target;
  parent_kind media_parent := case kind when 'user' then 'avatar' when 'message' then 'message' else 'post' end;
begin
  case kind
  when 'post' then
    select author_id, topic_id into author, topic from posts where id = target and visible;
  when 'topic' then
    select author_id, topic_id, id into author, topic, parent from posts
    where topic_id = target and position = 0 and not topic_hidden;
  when 'user' then
    select id into author from users where id = target and not leaving;
  when 'message' then
    select m.sender_id into author from messages m join conversations c on c.id = m.conversation_id
    where m.id = target and not m.hidden and not c.system and reporter in (c.user_a, c.user_b);
  end case;
  if not found then perform refuse('not_found'); end if;

  insert into reports as earlier
    (id, reporter_id, target_type, target_id, author_id, topic_id, reason, note, preview_sealed, media_ids)
  values (report, reporter, kind, target, author, topic, why, details, preview,
    array(select id from media where parent_id = parent and parent_type = parent_kind))
  on conflict (target_id, target_type, reporter_id) where status = 'open'
  do update set reason = why, note = coalesce(details, earlier.note)
  returning id into report;
  return report;
end $$;

-- Reports on staff go to admins. Only the sole admin sees those on themself, since nobody else would.
create function judges_reports_on(author uuid) returns boolean
language sql stable
return on_duty('moderator') and (outranks(author) or (has_role('admin') and (
  author <> current_member() or not exists (select from users where role = 'admin' and id <> author and not leaving)
)));

-- A function and not a policy on media, which every topic page would pay for.
create function reported_media(report uuid) returns json
language sql stable security definer set search_path = public
return array_to_json(array(
  select media_card(m) from reports r join media m on m.id = any(r.media_ids)
  where r.id = report and judges_reports_on(r.author_id) order by m.position
));

grant execute on function file_report, judges_reports_on, reported_media to nefes_member;

alter table reports enable row level security;
grant select on reports to nefes_member;
create policy staff_read on reports for select using (judges_reports_on(author_id));
