// A phone runs one copy of the app, and the navigator sees every way out of a screen.

export interface TabGuard {
  isInFront(): boolean;
  mayLeave(): Promise<boolean>;
}

export function onStoredByOtherTab(_key: string, _listener: () => void): void {}

export function guardTab(_guard: TabGuard): () => void {
  return () => undefined;
}
