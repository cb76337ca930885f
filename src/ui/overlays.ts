import { dialogState } from "@/ui/dialogs";
import { useEffect, useEffectEvent } from "react";

const closers = new Set<() => void>();

/** For whatever lies over the screens, where navigating cannot reach it. */
export function useOverlay(shown: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!shown) return;
    const closer = () => close();
    closers.add(closer);
    return () => void closers.delete(closer);
  }, [shown]);
}

/** Closes each sheet, dialog and full-screen view as its own Close would, so every question is answered no. */
export function closeOverlays(): void {
  for (const waiting of dialogState.queue.splice(1)) if ("answer" in waiting) waiting.answer(false);
  for (const close of closers) close();
}
