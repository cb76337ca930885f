import { siteClock, siteTime, withSiteClock } from "@domain/dives/localTime";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { afterEach, expect, test, vi } from "vitest";

afterEach(() => vi.unstubAllEnvs());

test.each(["Europe/Istanbul", "UTC", "America/Los_Angeles", "Pacific/Kiritimati"])(
  "01:30 on 5 July in Kaş stays so in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    const date = "2026-07-05T01:30:00+03:00";
    expect(format(siteClock(date), "d MMMM HH:mm")).toBe("5 July 01:30");
    expect(withSiteClock(date, addMonths(siteClock(date), 6))).toBe("2027-01-05T01:30:00+03:00");
  },
);

test("a dive in the device's own zone follows its summer time, and another's skipped hour still shows", () => {
  vi.stubEnv("TZ", "Europe/Berlin");
  const date = "2026-07-05T09:00:00+02:00";
  expect(withSiteClock(date, addMonths(siteClock(date), 6))).toBe("2027-01-05T09:00:00+01:00");
  expect(siteTime("2026-03-29T02:30:00+03:00")).toBe("02:30");
});
