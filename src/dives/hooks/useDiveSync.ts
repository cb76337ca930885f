export function useDiveSync(): void {}
