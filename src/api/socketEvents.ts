import type { LiveEvent } from "@domain/events";

const listeners = new Set<(event: LiveEvent) => void>();

/** The result stops listening. */
export function onLiveEvent(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function emitLiveEvent(event: LiveEvent): void {
  for (const listener of listeners) listener(event);
}
