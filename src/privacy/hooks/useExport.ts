import { saveDownload } from "@/api/download";
import { privacyApi } from "@domain/privacy/api";
import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { useEffect, useRef, useState } from "react";

const FORMATS = {
  json: { endpoint: privacyApi.exportJson, mimeType: "application/json" },
  zip: { endpoint: privacyApi.exportZip, mimeType: "application/zip" },
};

export type ExportKind = keyof typeof FORMATS;

/** One export with its progress. Leaving the screen cancels it. */
export function useExport(kind: ExportKind) {
  const { endpoint, mimeType } = FORMATS[kind];
  const [progress, setProgress] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const saving = useMutation({
    mutationFn: (signal: AbortSignal) => {
      const fileName = `nefes-export-${format(new Date(), "yyyy-MM-dd")}.${kind}`;
      return saveDownload(endpoint, {}, { fileName, mimeType, signal, onProgress: setProgress });
    },
  });

  return {
    start() {
      running.current?.abort();
      running.current = new AbortController();
      setProgress(0);
      saving.mutate(running.current.signal);
    },
    cancel() {
      saving.reset();
      running.current?.abort();
    },
    progress,
    busy: saving.isPending,
    done: saving.isSuccess,
    failure: saving.error,
  };
}
