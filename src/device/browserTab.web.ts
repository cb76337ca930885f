import type { TabGuard } from "@/device/browserTab";

/** AsyncStorage is the browser's local storage, which all tabs share. */
export function onStoredByOtherTab(key: string, listener: () => void): void {
  addEventListener("storage", (event) => event.key === key && listener());
}

/**
 * Asks before the tab is closed, reloaded or taken back, until the result is called. The router answers the
 * browser's Back by resetting its whole state, which passes by a nested screen's `usePreventRemove`.
 */
export function guardTab({ isInFront, mayLeave }: TabGuard): () => void {
  const guarding = new AbortController();
  const { signal } = guarding;

  async function holdBack(event: NavigateEvent): Promise<void> {
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable || !isInFront())
      return;
    event.preventDefault();
    const { key } = event.destination;
    if (await mayLeave()) navigation.traverseTo(key);
  }

  addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
  // Older browsers have no Navigation API.
  window.navigation?.addEventListener("navigate", holdBack, { signal });
  return () => guarding.abort();
}
