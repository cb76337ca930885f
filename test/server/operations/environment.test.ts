import { checkEnvironment, settingsOf } from "@server/environment";
import { productionEnvironment } from "@dev/production";
import { readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";

const complete = productionEnvironment({ DATABASE_URL: "postgres://localhost/nefes", MEDIA_DIR: tmpdir() });

test("the example file holds no value, and names every variable", () => {
  const example = readFileSync(".env.example", "utf8");
  const { faults } = checkEnvironment(parseEnv(example));
  expect(faults.map((line) => line.split(" ")[0]).sort()).toEqual(Object.keys(parseEnv(example)).sort());
  for (const name of Object.keys(checkEnvironment(complete).environment))
    expect(example).toContain(`${name}=`);
});

test.each([
  ["PUBLIC_URL", "http://nefes.example"],
  ["PUBLIC_URL", "https://nefes.example/app"],
  ["PUBLIC_URL", "nefes.example"],
  ["TOKEN_SECRET", "hunter2"],
  ["CIPHER_KEYS", "k1:c2hvcnQ="],
  ["CIPHER_KEYS", `${complete.CIPHER_KEYS},${complete.CIPHER_KEYS}`],
  ["SMTP_URL", "mail.nefes.example"],
  ["PUSH_GATEWAY_URL", "off"],
  ["MEDIA_DIR", "package.json/media"],
  ["PORT", "70000"],
  ["TRUSTED_PROXIES", "everyone"],
  ["DUTIES", "alerts"],
])("a wrong %s gives one line, which does not quote it (%#)", (name, value) => {
  const { faults } = checkEnvironment({ ...complete, [name]: value });
  expect(faults).toEqual([expect.stringMatching(`^${name} must be `)]);
  expect(faults[0]).not.toContain(value);
});

test.each([
  ["https://Nefes.example/", "https://nefes.example"],
  ["http://localhost:3000", "http://localhost:3000"],
])("%s is a public address", (given, publicUrl) => {
  expect(settingsOf(checkEnvironment({ ...complete, PUBLIC_URL: given }).environment)).toMatchObject({
    publicUrl,
  });
});
