/** Android notification channels. A channel's settings freeze when it is made, hence the version in its id. */
export const PUSH_CHANNELS = {
  /** Alerts, test alerts, all-clears and the diver's own "time is up". */
  loud: "alerts-v1",
  usual: "general-v1",
  /** "A friend has started a dive". */
  quiet: "quiet-v1",
} as const;

export type PushTone = keyof typeof PUSH_CHANNELS;
