// @ts-check
import FitParser from "fit-file-parser";
import { Buffer } from "node:buffer";

/** @param {unknown} time */
const inSeconds = (time) => Number(time) / 1000;

/**
 * Decodes a FIT file and hands back only what a log entry needs, so never heart rate or body data.
 * Null if the file is cut off or fails its checksum.
 * @param {{ bytes: Uint8Array }} task
 */
export default async function decodeFit({ bytes }) {
  const fit = await new FitParser({ force: false }).parseAsync(Buffer.from(bytes)).catch(() => null);
  if (!fit) return null;
  const records = fit.records ?? [];
  const located = records.find((record) => record.position_lat && record.position_long);
  return {
    offsetS: inSeconds(fit.activity?.local_timestamp) - inSeconds(fit.activity?.timestamp),
    sessions: (fit.sessions ?? []).map((session) => ({
      sport: String(session.sport ?? "generic"),
      startS: inSeconds(session.start_time),
      lengthS: session.total_elapsed_time ?? inSeconds(session.timestamp) - inSeconds(session.start_time),
      coldestC: session.min_temperature,
      lat: session.start_position_lat ?? located?.position_lat,
      lng: session.start_position_long ?? located?.position_long,
    })),
    // The parser's own `dive_summary` is only the last one.
    summaries: (fit.messages?.dive_summary ?? []).map((summary) => ({
      isOfOneDescent: summary.reference_mesg === "lap",
      maxDepthM: summary.max_depth,
      lengthS: summary.bottom_time,
    })),
    depths: records.flatMap(({ timestamp, depth }) =>
      typeof depth === "number" ? [{ atS: inSeconds(timestamp), depthM: depth }] : [],
    ),
    temperaturesC: [...new Set(records.map((record) => record.temperature))],
  };
}
