import { features } from "@server/features";
import { oldDeliveries } from "@server/outbox/queries";
import { RESET_CODE_MINUTES } from "@domain/account/schemas";
import { en, tr } from "@/privacy/strings";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";

/** Where members read how long each table's rows are kept. */
const STATED_IN = {
  location_pings: ({ holdings }) => holdings.safety.kept,
  media: ({ holdings }) => holdings.media.kept,
  support_tickets: ({ holdings }) => holdings.support.kept,
  reports: ({ holdings }) => holdings.support.kept,
  sign_ins: ({ holdings }) => holdings.devices.kept,
  password_resets: ({ holdings }) => holdings.devices.kept,
  deliveries: ({ holdings }) => holdings.devices.kept,
  parting_mails: ({ legal }) => legal.privacy.deletion.text,
};

const inTurkish = (period) =>
  period.replace("minutes", "dakika").replace("days", "gün").replace("a year", "bir yıl");

const periods = [oldDeliveries, ...features.flatMap(({ retention = [] }) => retention)].flatMap(
  ({ text }) => {
    const [, table, period] = text.match(/delete from (\w+).*interval '(.+?)'/s) ?? [];
    return table ? [[table, period.replace(/^1 /, "a ")]] : [];
  },
);

test.each([...periods, ["password_resets", `${RESET_CODE_MINUTES} minutes`]])(
  "the notice and the docs say that %s are kept for %s",
  (table, period) => {
    expect(STATED_IN[table]?.(en)).toContain(period);
    expect(STATED_IN[table](tr)).toContain(inTurkish(period));
    const lines = readFileSync("docs/privacy.md", "utf8").split("\n");
    expect(lines.find((line) => line.includes(`\`${table}\``))).toContain(period);
  },
);
