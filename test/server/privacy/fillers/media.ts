import { uploadFile, videoFile } from "@test/support/mediaFiles";

/** An upload that nothing uses. The other fillers attach theirs. */
export async function fillMedia({ member, marks }) {
  marks.value((await uploadFile(member, videoFile())).id);
}
