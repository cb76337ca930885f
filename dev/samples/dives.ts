export async function addSampleDives(): Promise<void> {}
