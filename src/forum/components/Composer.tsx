import ComposerForm from "@/forum/components/ComposerForm";
import { draftKey, readDraft, type Writing } from "@/forum/drafts";
import type { ComposerPlan } from "@/forum/hooks/useComposer";
import { useMe } from "@/hooks/useMe";
import { askFirst } from "@/ui/dialogs";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

type Props<Answer> = ComposerPlan<Answer> & {
  draftName: string;
  /** What the member picked on the way here, such as a post to quote. It wins over a kept draft. */
  chosen?: Partial<Writing>;
  sendLabel: string;
};

/** The editor of a topic, a reply or an edit, with the draft that was kept for it. */
export default function Composer<Answer>({ draftName, chosen, sendLabel, ...plan }: Props<Answer>) {
  const { t } = useTranslation("forum");
  const key = draftKey(useMe().id, draftName);
  const [discarded, setDiscarded] = useState(false);
  const kept = useQuery({
    queryKey: [key],
    queryFn: () => readDraft(key),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
  });
  if (kept.isPending) return null;

  async function discard() {
    setDiscarded(
      await askFirst({ title: t("draft.discardTitle"), confirm: t("draft.discard"), tone: "alarm" }),
    );
  }

  const restored = discarded ? null : (kept.data ?? null);
  return (
    <ComposerForm
      key={String(discarded)}
      plan={plan}
      slot={{ key, restored, start: { ...plan.untouched, ...restored, ...chosen } }}
      sendLabel={sendLabel}
      onDiscard={discard}
    />
  );
}
