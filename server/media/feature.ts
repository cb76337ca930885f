import type { Feature } from "@server/feature";
import { removeDiscardedFiles } from "@server/media/files";
import { mediaData } from "@server/media/personalData";
import { clearUnusedUploads } from "@server/media/queries";
import { mediaRoutes } from "@server/media/routes";
import { mediaPages } from "@server/media/serving";

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  pages: mediaPages,
  personalData: mediaData,
  retention: [clearUnusedUploads],
  jobs: [
    { name: "discarded files", everyMs: 60_000, wakeOn: "nefes_discarded_files", run: removeDiscardedFiles },
  ],
};
