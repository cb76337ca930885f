-- user_a opened it. When one member is erased, the other keeps what they wrote themself.
-- A member's system conversation has only user_a, and shares their id.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  user_a uuid references users on delete set null,
  user_b uuid references users on delete set null,
  system boolean not null default false,
  last_seq integer not null default 0,
  last_message_at timestamptz(3) not null default now(),
  constraint not_yourself check (user_a <> user_b)
);
create unique index on conversations (least(user_a, user_b), greatest(user_a, user_b))
  where user_a is not null and user_b is not null;
create index on conversations (user_a);
create index on conversations (user_b) where user_b is not null;

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  seq integer not null,
  -- Null in a system message.
  sender_id uuid references users on delete cascade,
  cipher_text text not null,
  -- The members whom a system message names. Erasing one of them deletes it.
  named_ids uuid[],
  hidden boolean not null default false,
  sent_at timestamptz(3) not null,
  read_at timestamptz(3),
  unique (conversation_id, seq)
);
create index on messages (sender_id, sent_at) where sender_id is not null;
create index on messages (conversation_id, seq) include (sender_id) where read_at is null;
create index on messages using gin (named_ids) where named_ids is not null;

create function partner_in(c conversations) returns uuid
language sql stable
return case when c.user_a = current_member() then c.user_b else c.user_a end;

create function may_send_to(conversation uuid) returns boolean
language plpgsql stable as $$
begin
  return may_write() and exists (select from conversations c where c.id = conversation and is_friend(partner_in(c)));
end $$;
grant execute on function partner_in, may_send_to to nefes_member;

-- The lock is held to the commit, so a conversation's messages commit in the order of their numbers,
-- and whoever has read up to a number can never be missing a lower one. A repeated id inserts nothing.
create function number_message() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if new.sender_id is null then
    insert into conversations (id, user_a, system) values (new.conversation_id, new.conversation_id, true)
    on conflict do nothing;
  end if;
  perform from conversations where id = new.conversation_id for no key update;
  if exists (select from messages where id = new.id) then return null; end if;
  update conversations set last_seq = last_seq + 1, last_message_at = clock_timestamp()
  where id = new.conversation_id
  returning last_seq, last_message_at into new.seq, new.sent_at;
  return new;
end $$;
create trigger number_message before insert on messages for each row execute function number_message();

-- The notification holds only ids. A process that has one of these members' sockets reads the message itself.
create function announce_message() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  members uuid[] := (select array_remove(array[user_a, user_b], null) from conversations where id = new.conversation_id);
begin
  perform pg_notify('nefes_messages', json_build_object('id', new.id, 'to', members)::text);
  if tg_op = 'INSERT' and new.sender_id is not null then
    perform queue_notice('messages.new', 'push', recipient, new.id)
    from unnest(members) recipient where recipient <> new.sender_id;
  end if;
  return null;
end $$;
create trigger announce_message after insert or update of hidden on messages
  for each row execute function announce_message();

create function hide_message_media() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  update media set hidden = new.hidden where parent_type = 'message' and parent_id = new.id;
  return null;
end $$;
create trigger hide_message_media after update of hidden on messages
  for each row execute function hide_message_media();
create trigger delete_attachments after delete on messages for each row execute function delete_attachments('message');

alter table conversations enable row level security;
grant select, insert (user_a, user_b) on conversations to nefes_member;
create policy members_read on conversations for select
  using (user_a = (select current_member()) or user_b = (select current_member()));
create policy friend_opens on conversations for insert
  with check (user_a = (select current_member()) and is_friend(user_b));

alter table messages enable row level security;
grant select, insert (id, conversation_id, sender_id, cipher_text), update (read_at) on messages to nefes_member;
create policy members_read on messages for select
  using (exists (select from conversations c where c.id = conversation_id));
create policy friend_writes on messages for insert
  with check (sender_id = (select current_member()) and may_send_to(conversation_id));
create policy recipient_marks_read on messages for update
  using (
    read_at is null and sender_id is distinct from (select current_member())
    and exists (select from conversations c where c.id = conversation_id)
  )
  with check (read_at is not null);

create policy on_a_message on media for select
  using (parent_type = 'message' and (select true from messages m where m.id = parent_id));
create policy sender_attaches on media for update with check (
  parent_type = 'message'
  and (select m.sender_id = owner_id and may_send_to(m.conversation_id) from messages m where m.id = parent_id)
);
