import { IMPORT_LIMITS, logbookApi } from "@domain/logbook/api";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute, RawAnswer } from "@server/http/route";
import { writeSpreadsheet } from "@server/logbook/csv/write";
import { importDives } from "@server/logbook/importing";
import { memberLanguage, readDepthProfile, wholeLog } from "@server/logbook/queries";
import { readLogbookFile } from "@server/logbook/readFile";
import { receiveFiles } from "@server/media/multipart";
import { memoryStorage } from "multer";
import { pipeline } from "node:stream/promises";

export const logbookRoutes = [
  memberRoute(
    logbookApi.import,
    {
      // A watch gives one file per outing, and the app sends each twice: to preview and to import.
      limits: [{ count: 4000, perS: HOUR_S }],
      async prepare({ request, response, query }) {
        const { file } = await receiveFiles(request, response, {
          storage: memoryStorage(),
          maxBytes: IMPORT_LIMITS.bytes,
          tooLarge: "import_too_large",
        });
        return readLogbookFile(file.buffer, query.timeZone);
      },
    },
    ({ db, prepared, query }) => importDives(db, prepared, query.preview),
  ),

  memberRoute(logbookApi.profile, {}, ({ db, params }) => readDepthProfile(db, params.id)),

  memberRoute(logbookApi.export, { limits: [{ count: 60, perS: HOUR_S }] }, async ({ db, query }) => {
    const language = query.language ?? (await memberLanguage(db));
    const dives = await wholeLog(db);
    return new RawAnswer((response) =>
      pipeline(writeSpreadsheet(dives, language), response.attachment("nefes-dives.csv")),
    );
  }),
];
