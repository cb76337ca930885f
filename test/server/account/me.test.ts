import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();

test("a blood type needs its own consent, is stored sealed, and goes when the consent is withdrawn", async () => {
  const member = await server.register();
  const stored = () =>
    server.query(
      "select blood_type_sealed, withdrawn_at from accounts join consents using (user_id) where user_id = $1 and purpose = 'health'",
      [member.id],
    );
  expect((await member.try.patch("/me", { bloodType: "AB+" })).body.error.fields).toEqual({
    healthConsent: "consent_needed",
  });
  expect((await member.patch("/me", { bloodType: "AB+", healthConsent: true })).bloodType).toBe("AB+");
  expect(await stored()).toEqual([
    { blood_type_sealed: expect.stringMatching(/^dev\.[\w-]{40,}$/), withdrawn_at: null },
  ]);
  expect((await member.patch("/me", { healthConsent: false })).bloodType).toBeNull();
  expect(await stored()).toEqual([{ blood_type_sealed: null, withdrawn_at: expect.any(String) }]);
});

test("a change leaves the other fields alone", async () => {
  const member = await server.register();
  await member.patch("/me", { bio: " Kaş ", bloodType: "0-", healthConsent: true });
  expect(await member.patch("/me", { language: "tr" })).toMatchObject({
    bio: "Kaş",
    bloodType: "0-",
    language: "tr",
  });
});

test("a suspension stops changes to the public profile only", async () => {
  const member = await server.register();
  await server.suspend(member);
  expect(await member.try.patch("/me", { bio: "hello" })).toMatchObject({ status: 403, code: "suspended" });
  expect(await member.patch("/me", { bloodType: "A+", healthConsent: true })).toMatchObject({
    bloodType: "A+",
    suspensionReason: "spam",
  });
});
