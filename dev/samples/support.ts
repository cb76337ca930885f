export async function addSampleSupport(): Promise<void> {}
