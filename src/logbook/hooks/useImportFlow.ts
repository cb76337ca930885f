import { wasRefused } from "@/api/ApiError";
import { syncDives } from "@/dives/diveLog";
import { sendFiles, type FileOutcome } from "@/logbook/batch";
import { toast } from "@/ui/toast";
import { getDocumentAsync } from "expo-document-picker";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

export type Step =
  | { stage: "start" }
  | { stage: "sending"; preview: boolean; sent: number; total: number }
  | { stage: "report"; preview: boolean; outcomes: FileOutcome[] };

const START: Step = { stage: "start" };

export const isWorthRetrying = ({ report, error }: FileOutcome) => !report && !wasRefused(error);

/** Pick files, see what they hold, confirm. */
export function useImportFlow() {
  const { t } = useTranslation("logbook");
  const [step, setStep] = useState(START);
  const transfer = useRef<AbortController>(null);
  useEffect(() => () => transfer.current?.abort(), []);

  /** Sends the chosen files. The others keep the outcome that they have. */
  async function send(all: FileOutcome[], isChosen: (outcome: FileOutcome) => boolean, preview: boolean) {
    const files = all.filter(isChosen).map(({ file }) => file);
    transfer.current = new AbortController();
    const { signal } = transfer.current;
    const onProgress = (sent: number) => setStep({ stage: "sending", preview, sent, total: files.length });
    onProgress(0);
    const fresh = await sendFiles(files, { preview, signal, onProgress });
    if (!preview) void syncDives();
    if (signal.aborted) return;
    const outcomes = all.map((old) => fresh.find(({ file }) => file === old.file) ?? old);
    setStep({ stage: "report", preview, outcomes });
  }

  return {
    step,
    pick() {
      // A FIT file has no media type to filter by.
      getDocumentAsync({ multiple: true, base64: false }).then(
        ({ assets }) =>
          assets &&
          send(
            assets.map((file) => ({ file })),
            () => true,
            true,
          ),
        () => toast(t("pickFailed"), "failed"),
      );
    },
    confirm: (outcomes: FileOutcome[]) =>
      send(outcomes, ({ report }) => Boolean(report?.items.length), false),
    retry: (outcomes: FileOutcome[], preview: boolean) => send(outcomes, isWorthRetrying, preview),
    restart() {
      transfer.current?.abort();
      setStep(START);
    },
  };
}
