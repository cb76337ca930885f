import type { Delivery, DeliveryResult } from "@server/outbox/queries";

const PUSH_RETRY_PAUSES_S = [1, 3, 9];
const GIVE_UP_AFTER_S = 3 * 24 * 60 * 60;

function nextPauseS({ channel, urgent, attempts, ageS }: Delivery): number | undefined {
  if (channel === "push") return PUSH_RETRY_PAUSES_S[attempts - 1];
  return ageS < GIVE_UP_AFTER_S ? Math.min(2 ** (attempts - 1), urgent ? 30 : 600) : undefined;
}

/** A push is retried three times. Mail and system messages are retried for three days, with growing pauses. */
export function afterFailure(delivery: Delivery): Pick<DeliveryResult, "state" | "pauseS"> {
  const pauseS = nextPauseS(delivery);
  return pauseS === undefined ? { state: "failed" } : { state: "waiting", pauseS };
}
