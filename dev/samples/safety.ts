export async function addSampleSafety(): Promise<void> {}
