const blobAt = async (uri: string) => (await fetch(uri)).blob();

export async function appendFile(form: FormData, field: string, uri: string): Promise<void> {
  form.append(field, await blobAt(uri), field);
}

export async function sizeOf(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}
