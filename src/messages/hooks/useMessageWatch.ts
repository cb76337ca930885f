export function useMessageWatch(): void {}
