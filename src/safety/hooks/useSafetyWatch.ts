export function useSafetyWatch(): void {}
