import { openTopic, reply } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";

export async function fillForum({ member, friend, marks }) {
  const topic = await openTopic(member, {
    title: marks.postText("title"),
    body: marks.postText("opening"),
    mediaIds: [marks.value((await uploadFile(member)).id)],
  });
  const post = await reply(member, topic, { body: marks.postText("reply") });
  const quoting = await reply(friend, topic, { quotedPostId: post.id });
  await reply(member, topic, { body: marks.postText("answer"), quotedPostId: quoting.id });
  await member.put(`/posts/${quoting.id}/like`);
  await friend.put(`/posts/${post.id}/like`);
  return { topic, post };
}
