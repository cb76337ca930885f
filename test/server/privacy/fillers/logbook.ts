import { fitFile } from "@test/support/logbookFiles";
import { formWith } from "@test/support/mediaFiles";

export async function fillLogbook({ member, marks }) {
  const { items } = await member.post("/dives/import", formWith({ file: { buffer: fitFile() } }));
  marks.value(items[0].id);
}
