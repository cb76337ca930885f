export async function addSampleMessages(): Promise<void> {}
