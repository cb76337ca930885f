import { aCatch, aDive } from "@test/support/dives";
import { uploadFile } from "@test/support/mediaFiles";

export async function fillDives({ member, marks }) {
  const dive = aDive({
    ...marks.position(),
    locationName: marks.text("spot"),
    notes: marks.text("notes"),
    catches: [aCatch({ species: marks.text("species") })],
    mediaIds: [marks.value((await uploadFile(member)).id)],
  });
  marks.value((await member.post("/dives", dive)).id);
  await member.delete(`/dives/${marks.value((await member.post("/dives", aDive())).id)}`);
}
