import { uploadFile } from "@test/support/mediaFiles";

export async function fillAccount({ server, member, marks }) {
  const avatar = await uploadFile(member);
  await member.patch("/me", {
    bio: marks.text("bio"),
    avatarId: marks.value(avatar.id),
    bloodType: "AB-",
    healthConsent: true,
  });
  await member.post("/push-tokens", { token: marks.secret(`device-${member.username}`), platform: "ios" });
  await server.guest.post("/auth/forgot", { email: member.email });

  const stored = await server.query(
    `select hash from passwords where user_id = $1 union all select token_hash from sign_ins where user_id = $1
    union all select code_sealed from password_resets where user_id = $1`,
    [member.id],
  );
  [member.accessToken, member.refreshToken, ...stored.map(({ hash }) => hash)].forEach(marks.secret);
  marks.value(member.email);
}
