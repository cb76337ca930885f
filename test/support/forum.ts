export const openTopic = (member, fields = {}) =>
  member.post("/topics", {
    categoryId: 1,
    title: "A topic to talk in",
    body: "The opening post.",
    ...fields,
  });

export const reply = (member, topic, fields = {}) =>
  member.post(`/topics/${topic.id}/posts`, { body: "A reply.", ...fields });

export const postsOf = async (member, topic) => (await member.get(`/topics/${topic.id}/posts`)).items;

export const pointsOf = async (member) => (await member.get("/me")).points;

export const search = async (member, query) =>
  (await member.get(`/search?${new URLSearchParams(query)}`)).items;

/** A category that no other test writes in. */
export async function newCategory(server) {
  const [{ id }] = await server.query(`
    insert into categories (name, name_tr, description, description_tr, sort_order)
    select name, name, '', '', 99 from md5(random()::text) name returning id`);
  return id;
}

/** Many replies at once, numbered by position, through the function that the route calls. */
export const addReplies = (server, member, topic, count) =>
  server.queryAs(
    member,
    `select write_reply(gen_random_uuid(), id, 'Reply number ' || last_position + n || '.', null)
    from topics, generate_series(1, $2) n where id = $1`,
    [topic.id, count],
  );
