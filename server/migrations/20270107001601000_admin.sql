-- With a null id it adds a category, at the end.
create function save_category(
  category integer, name_en text, name_tr text, about_en text, about_tr text, new_icon text
) returns integer
language plpgsql security definer set search_path = public as $$
#variable_conflict use_variable
begin
  perform require_duty('admin');
  perform log_staff_action(
    case when category is null then 'category.add' else 'category.change' end, detail => both_names(name_en, name_tr)
  );
  if category is null then
    insert into categories (name, name_tr, description, description_tr, icon, sort_order)
    select name_en, name_tr, about_en, about_tr, new_icon, coalesce(max(sort_order), 0) + 1 from categories
    returning id into category;
  else
    update categories
    set name = name_en, name_tr = name_tr, description = about_en, description_tr = about_tr, icon = new_icon
    where id = category;
    if not found then perform refuse('not_found'); end if;
  end if;
  return category;
end $$;

-- Categories that are not named keep their order, after those that are.
create function order_categories(ids integer[]) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform require_duty('admin');
  update categories c set sort_order = ordered.place
  from (select id, row_number() over (order by array_position(ids, id), sort_order, id) as place from categories) ordered
  where c.id = ordered.id and c.sort_order <> ordered.place;
  if found then perform log_staff_action('category.order'); end if;
end $$;

create function remove_category(category integer) returns void
language plpgsql security definer set search_path = public as $$
declare
  names jsonb;
begin
  perform require_duty('admin');
  delete from categories where id = category returning both_names(name, name_tr) into names;
  if not found then perform refuse('not_found'); end if;
  perform log_staff_action('category.remove', detail => names);
exception when foreign_key_violation then
  perform refuse('category_in_use');
end $$;

-- Points wait until the change commits, or a member who earns some meanwhile would be ranked by the old ladder.
create function hold_ranks_still() returns void
language plpgsql as $$
begin
  perform require_duty('admin');
  perform from users order by id for no key update;
end $$;

-- With a null id it adds a rank.
create function save_rank(rank integer, name_en text, name_tr text, threshold integer, invites integer)
returns integer
language plpgsql security definer set search_path = public as $$
#variable_conflict use_variable
declare
  moved uuid[];
begin
  perform hold_ranks_still();
  perform log_staff_action(
    case when rank is null then 'rank.add' else 'rank.change' end, detail => both_names(name_en, name_tr)
  );
  if exists (select from ranks where min_points = threshold and id is distinct from rank) then
    perform refuse('rank_points_taken');
  end if;
  if rank is null then
    insert into ranks (name, name_tr, min_points, invites_per_month) values (name_en, name_tr, threshold, invites)
    returning id into rank;
  else
    update ranks set name = name_en, name_tr = name_tr, min_points = threshold, invites_per_month = invites
    where id = rank;
    if not found then perform refuse('not_found'); end if;
  end if;
  if rank_for(0) is null then perform refuse('first_rank_needed'); end if;

  with reranked as (update users set rank_id = rank_for(points) where rank_id <> rank_for(points) returning id)
  select array_agg(id) into moved from reranked;
  perform publish(moved, '{"type":"me.changed"}');
  return rank;
end $$;

-- Its members fall to the rank below.
create function remove_rank(rank integer) returns void
language plpgsql security definer set search_path = public as $$
declare
  going ranks;
begin
  perform hold_ranks_still();
  select * into going from ranks where id = rank;
  if not found then perform refuse('not_found'); end if;
  if going.min_points = 0 then perform refuse('first_rank_needed'); end if;

  perform publish(array(select id from users where rank_id = rank), '{"type":"me.changed"}');
  update users set rank_id = rank_for(going.min_points - 1) where rank_id = rank;
  delete from ranks where id = rank;
  perform log_staff_action('rank.remove', detail => both_names(going.name, going.name_tr));
end $$;

-- A second answer replaces the first. The same one again changes nothing, so a retry notifies once.
create function answer_ticket(ticket uuid, words text) returns void
language plpgsql security definer set search_path = public as $$
declare
  was support_tickets;
begin
  perform require_duty('admin');
  select * into was from support_tickets where id = ticket for no key update;
  if not found then perform refuse('not_found'); end if;
  if was.answer = words then return; end if;
  if was.status = 'closed' then perform refuse('ticket_closed'); end if;

  update support_tickets set status = 'answered', answer = words, answered_at = now() where id = ticket;
  perform queue_notice('support.answered', channel, was.user_id, ticket) from unnest(array['push', 'message']) channel;
  perform publish(array[was.user_id], '{"type":"support.changed"}');
  perform log_staff_action('ticket.answer');
end $$;

create function close_ticket(ticket uuid) returns void
language plpgsql security definer set search_path = public as $$
declare
  was support_tickets;
begin
  perform require_duty('admin');
  select * into was from support_tickets where id = ticket for no key update;
  if not found then perform refuse('not_found'); end if;
  if was.status = 'closed' then return; end if;

  update support_tickets set status = 'closed', closed_at = now() where id = ticket;
  perform publish(array[was.user_id], '{"type":"support.changed"}');
  -- Moderators read the log, and must not learn who writes to support.
  perform log_staff_action('ticket.close');
end $$;

-- Counts only: a delivery row would tell who is whose contact.
create function delivery_counts() returns table (channel text, waiting bigint, sent bigint, failed bigint)
language sql stable security definer set search_path = public
begin atomic
  select way, count(*) filter (where state = 'waiting'), count(*) filter (where state = 'sent'),
    count(*) filter (where state = 'failed')
  from unnest(array['push', 'mail', 'message']) with ordinality ways (way, place)
  left join deliveries d on d.channel = way and (state = 'waiting' or done_at > now() - interval '24 hours')
  where on_duty('admin') group by way, place order by place;
end;

grant execute on function
  save_category, order_categories, remove_category, save_rank, remove_rank, answer_ticket, close_ticket, delivery_counts
  to nefes_member;
