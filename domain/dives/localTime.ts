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
