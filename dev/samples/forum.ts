import { SAMPLE_TOPICS, type SamplePost, type SampleTopic } from "@dev/samples/forumTopics";
import type { SampleMembers } from "@dev/samples/members";
import { uploadPicture } from "@dev/samples/pictures";
import { topicPath } from "@domain/forum/links";
import type { Post, Topic, TopicPage } from "@domain/forum/records";
import { sql } from "@server/db/queries";
import type { Services } from "@server/services";

/** Spreads a topic's posts evenly over the hours that it ran, which the API has no way to say. */
async function backdate(
  { pools }: Services,
  topicId: string,
  { hoursAgo: [first, last], posts }: SampleTopic,
) {
  const step = (first - last) / Math.max(posts.length - 1, 1);
  await pools.owner.run(sql`
    with dated as (
      update posts set created_at = now() - (${first}::real - position * ${step}::real) * interval '1 hour'
      where topic_id = ${topicId} returning id, created_at
    ), indexed as (
      update post_search set created_at = dated.created_at from dated where post_id = dated.id
    )
    update topics set (created_at, last_post_at) = (select min(created_at), max(created_at) from dated)
    where id = ${topicId}`);
}

async function postSample(members: SampleMembers, sample: SampleTopic, guideLink: string): Promise<Topic> {
  const contentOf = async ({ by, says, photos = [] }: SamplePost) => ({
    body: says.replace("{guide}", guideLink),
    mediaIds: await Promise.all(photos.map(async (seed) => (await uploadPicture(members[by], seed)).id)),
  });
  const { categoryId, title, posts } = sample;
  const [opening, ...replies] = posts;
  const topic = await members[opening.by].post<Topic>("/topics", {
    categoryId,
    title,
    ...(await contentOf(opening)),
  });

  const path = `/topics/${topic.id}/posts`;
  const written = (await members[opening.by].get<TopicPage>(path)).items;
  for (const reply of replies) {
    const quotedPostId = reply.quotes === undefined ? null : written[reply.quotes]?.id;
    written.push(await members[reply.by].post<Post>(path, { quotedPostId, ...(await contentOf(reply)) }));
  }
  for (const { id, authorId, position } of written) {
    const fans = Object.values(members)
      .filter((member) => member.id !== authorId)
      .reverse();
    await Promise.all(fans.slice(0, posts[position]?.likes ?? 0).map((fan) => fan.put(`/posts/${id}/like`)));
  }
  return topic;
}

export async function addSampleForum(members: SampleMembers, services: Services): Promise<void> {
  let guideLink = "";
  for (const sample of SAMPLE_TOPICS) {
    const { id } = await postSample(members, sample, guideLink);
    guideLink ||= services.settings.publicUrl + topicPath(id);
    await backdate(services, id, sample);
    if (sample.pinned) await services.pools.owner.run(sql`update topics set pinned = true where id = ${id}`);
  }
}
