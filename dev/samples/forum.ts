export async function addSampleForum(): Promise<void> {}
