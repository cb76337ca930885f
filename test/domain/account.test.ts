import { email, passwordReset, registration } from "@domain/account/schemas";
import { fold } from "@domain/fold";
import { fieldErrorsOf } from "@domain/schema";
import fc from "fast-check";
import { expect, test } from "vitest";

fc.configureGlobal({ seed: 11 });

const LETTERS = [..."abcçdefgğhıijklmnoöpqrsştuüvwxyzâîûABCÇDEFGĞHIİJKLMNOÖPQRSŞTUÜVWXYZÂÎÛ0123456789_"];
const names = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 3, maxLength: 20, size: "max" });
const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom(...LETTERS), fc.string({ unit: "binary", maxLength: 1 })),
});
const { username, password } = registration.shape;

const spellingsOf = (text) => [
  ...["tr", "en"].flatMap((locale) => [text.toLocaleUpperCase(locale), text.toLocaleLowerCase(locale)]),
  text.normalize("NFD"),
];

test("a name folds to the same plain letters in any case, on a Turkish or an English keyboard", () => {
  fc.assert(
    fc.property(names, (name) => {
      expect(fold(name)).toMatch(new RegExp(`^[a-z0-9_]{${name.length}}$`));
      for (const spelling of spellingsOf(name)) expect(fold(spelling)).toBe(fold(name));
    }),
  );
});

test("folding twice changes nothing", () => {
  fc.assert(fc.property(anyText, (text) => void expect(fold(fold(text))).toBe(fold(text))));
});

test("a username is taken as typed, also with spaces around it or its accents apart", () => {
  fc.assert(
    fc.property(names, (name) => void expect(username.parse(` ${name.normalize("NFD")}\n`)).toBe(name)),
  );
});

test("any other username gets an error that names the cause", () => {
  fc.assert(
    fc.property(anyText, (typed) => {
      const { data, error } = username.safeParse(typed);
      if (error)
        expect(fieldErrorsOf(error)[""]).toMatch(/^(required|too_short:3|too_long:20|username_\w+)$/);
      else expect(fold(data)).toMatch(/^[a-z0-9_]{3,20}$/);
    }),
  );
});

test("a staff-like name is refused in any spelling, and with digits or underscores around it", () => {
  const staff = fc.constantFrom("admin", "sistem", "nefes", "yönetici", "nefes_destek", "nefes_güvenlik");
  const padding = fc.stringMatching(/^[\d_]{0,3}$/);
  fc.assert(
    fc.property(padding, staff, padding, (...parts) => {
      for (const spelling of spellingsOf(parts.join("")))
        expect(username.safeParse(spelling).error?.issues).toMatchObject([{ message: "username_reserved" }]);
    }),
  );
  expect(username.parse("derin_nefes")).toBe("derin_nefes");
});

test("an address is the same however a keyboard cases it", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z0-9]{1,8}([._+-][a-z]{1,8})?@[a-z]{1,8}\.example$/), (address) => {
      for (const spelling of [...spellingsOf(address), address.toUpperCase().toLocaleLowerCase("tr")])
        expect(email.parse(` ${spelling} `)).toBe(address);
    }),
  );
});

test("an address cannot carry a second one or a mail header", () => {
  fc.assert(
    fc.property(fc.constantFrom(..."\r\n\0,; <>"), fc.integer({ min: 1, max: 18 }), (mark, place) => {
      const typed = [..."deniz@nefes.example"].toSpliced(place, 0, mark).join("");
      expect(email.safeParse(typed).success).toBe(false);
    }),
  );
});

test("a password keeps its spaces and its case, and is the same with its accents apart", () => {
  fc.assert(
    fc.property(names, (name) => {
      const typed = ` şifre ${name} `;
      expect(password.parse(typed.normalize("NFD"))).toBe(typed);
    }),
  );
});

test("a reset code may be typed with spaces and hyphens", () => {
  const digit = fc.tuple(fc.integer({ min: 0, max: 9 }), fc.constantFrom("", " ", "-", "\u00a0"));
  fc.assert(
    fc.property(fc.array(digit, { minLength: 8, maxLength: 8 }), (typed) => {
      expect(passwordReset.shape.code.parse(typed.flat().join(""))).toBe(
        typed.map(([each]) => each).join(""),
      );
    }),
  );
});
