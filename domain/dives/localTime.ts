import { format } from "date-fns/format";

/**
 * A dive's `date` as a Date whose fields in this device's zone are those on the clock at the dive site. So
 * formats and pickers show 01:30 in Kaş as 01:30 anywhere.
 */
export function siteClock(date: string): Date {
  return new Date(date.slice(0, "yyyy-MM-ddTHH:mm".length));
}

/** A moment as a dive's `date`, with the offset of this device or of a TZDate's own zone. */
export function diveDateOf(moment: Date): string {
  return format(moment, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** 01:30. Read from the text, since the hour that a change to summer time skips has no Date on this device. */
export function siteTime(date: string): string {
  return date.slice(11, 16);
}

/** 2026-07-05 */
export function siteDay(date: string): string {
  return date.slice(0, 10);
}

const OFFSET = /(Z|[+-]\d\d:\d\d)$/;
const offsetOf = (date: string) => OFFSET.exec(date)?.[0] ?? "";

/** A dive's `date` after its `siteClock` was changed. A dive from another time zone keeps its own offset. */
export function withSiteClock(date: string, clock: Date): string {
  const isInThisZone = offsetOf(diveDateOf(siteClock(date))) === offsetOf(date);
  return isInThisZone ? diveDateOf(clock) : diveDateOf(clock).replace(OFFSET, offsetOf(date));
}
