import { plannedPinOf } from "@/safety/sessionFacts";
import { timesLike, USUAL_TIMES, type ChosenTimes } from "@/safety/plannedTimes";
import type { LatLng } from "@domain/coordinates";
import { sessionFields } from "@domain/safety/schemas";
import type { DiveSession } from "@domain/safety/session";
import { z } from "@domain/schema";
import type { Control } from "react-hook-form";

export const setupFields = sessionFields
  .pick({ locationText: true, note: true, shareLocation: true, includeBloodType: true, announceStart: true })
  .extend({ times: z.custom<ChosenTimes>(), pin: z.custom<LatLng | null>() });

type Setup = z.input<typeof setupFields>;
export type SetupControl = Control<Setup, unknown, z.output<typeof setupFields>>;

export const BLANK_SETUP: Setup = {
  locationText: "",
  pin: null,
  times: USUAL_TIMES,
  note: "",
  shareLocation: false,
  includeBloodType: false,
  announceStart: true,
};

export function setupLike(session: DiveSession): Setup {
  return setupFields.parse({ ...session, pin: plannedPinOf(session), times: timesLike(session) });
}
