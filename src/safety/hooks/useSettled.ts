import { useEffect, useState } from "react";

const SETTLE_MS = 600;

/** False for a moment after a control appears, when a touch on it was meant for what stood there before. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const settling = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(settling);
  }, []);
  return settled;
}
