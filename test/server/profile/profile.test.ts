import { befriend } from "@dev/samples/friends";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();

test.each(["member", "admin"])(
  "a friend who is a %s gets the public profile and nothing else",
  async (role) => {
    const [member, reader] = await Promise.all([server.register(), server.register({ role })]);
    await befriend(member, reader);
    await member.patch("/me", { bio: "Kaş", bloodType: "AB-", healthConsent: true });
    await member.post("/topics", { categoryId: 1, title: "A first topic", body: "Hello" });
    expect(await reader.get(`/members/${member.id}`)).toEqual({
      id: member.id,
      username: member.username,
      role: "member",
      rankId: 1,
      avatarUrl: null,
      relation: "friend",
      bio: "Kaş",
      points: 5,
      postCount: 1,
      createdAt: member.user.createdAt,
    });
  },
);

test("a member who is leaving has no profile", async () => {
  const [member, reader] = await Promise.all([server.register(), server.register()]);
  await server.query("update users set leaving = true where id = $1", [member.id]);
  expect((await reader.try.get(`/members/${member.id}`)).status).toBe(404);
});
