import { createKeyedCipher } from "@server/crypto/cipher";
import fc from "fast-check";
import { expect, test } from "vitest";

const oldKey = { id: "old", secret: Buffer.alloc(32, 1) };
const newKey = { id: "new", secret: Buffer.alloc(32, 2) };
const place = { table: "notes", column: "sealed", boundTo: "id" };
const cipher = createKeyedCipher([oldKey]);

test("any text opens as it was sealed, and not after a bit is flipped", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.nat(), (text, position) => {
      const sealed = cipher.seal(place, "a", text);
      expect(cipher.open(place, "a", sealed)).toBe(text);
      const bytes = Buffer.from(sealed.slice("old.".length), "base64url");
      bytes[position % bytes.length] ^= 1;
      expect(() => cipher.open(place, "a", `old.${bytes.toString("base64url")}`)).toThrow();
    }),
    { seed: 1 },
  );
});

test("a value that is moved to another row or column does not open", () => {
  const sealed = cipher.seal(place, "a", "secret");
  expect(() => cipher.open(place, "b", sealed)).toThrow();
  expect(() => cipher.open({ ...place, column: "other" }, "a", sealed)).toThrow();
});

test("a new first key seals, while the old one still opens", () => {
  const rotated = createKeyedCipher([newKey, oldKey]);
  expect(rotated.open(place, "a", cipher.seal(place, "a", "secret"))).toBe("secret");
  expect(rotated.seal(place, "a", "secret")).toMatch(/^new\./);
});
