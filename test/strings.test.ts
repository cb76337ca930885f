import { ERRORS } from "@domain/errors";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";

const features = readdirSync("src").filter((folder) => existsSync(`src/${folder}/strings`));

const flatten = (strings, prefix = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const stringsOf = (feature, language) =>
  flatten(JSON.parse(readFileSync(`src/${feature}/strings/${language}.json`, "utf8")));
const shapeOf = (strings) =>
  Object.fromEntries(
    strings.map(([key, text]) => [key, text && [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );

test.each(features)("%s has the same keys and placeholders in Turkish and English", (feature) => {
  expect(shapeOf(stringsOf(feature, "tr"))).toEqual(shapeOf(stringsOf(feature, "en")));
});

test("every error code of the API has words", () => {
  const keys = new Set(features.flatMap((feature) => stringsOf(feature, "en").map(([key]) => key)));
  expect(Object.keys(ERRORS).filter((code) => !keys.has(`errors.${code}`))).toEqual([]);
});
