import type * as Phone from "./surfaceTask";

/** A browser cannot wake a closed page, and `useSurfaceRetry` goes on in a hidden one. */
export const wakeToSendSurface: typeof Phone.wakeToSendSurface = async () => {};
