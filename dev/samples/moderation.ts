export async function addSampleModeration(): Promise<void> {}
