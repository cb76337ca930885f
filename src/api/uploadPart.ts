import { File } from "expo-file-system";

/** React Native streams a part from its `uri`, which the DOM's FormData type does not know. Android needs a type. */
export async function appendFile(form: FormData, field: string, uri: string): Promise<void> {
  form.append(field, { uri, name: field, type: "application/octet-stream" } as unknown as Blob);
}

export async function sizeOf(uri: string): Promise<number> {
  return new File(uri).size;
}
