import { onLiveEvent } from "@/api/socketEvents";
import type { LiveEvent, LiveEventOf } from "@domain/events";
import { useEffect, useEffectEvent } from "react";

/** Calls `handle` for each event of this type. Events missed while offline need no care: shown queries refetch. */
export function useLiveEvent<Type extends LiveEvent["type"]>(
  type: Type,
  handle: (event: LiveEventOf<Type>) => unknown,
): void {
  const hear = useEffectEvent(
    (event: LiveEvent) => event.type === type && handle(event as LiveEventOf<Type>),
  );
  useEffect(() => onLiveEvent((event) => hear(event)), []);
}
