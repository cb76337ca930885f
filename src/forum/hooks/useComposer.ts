import { ApiError } from "@/api/ApiError";
import { useOnline } from "@/api/connection";
import { log } from "@/device/log";
import { differs, writeDraft, type Draft, type Writing } from "@/forum/drafts";
import { refreshAfterWriting } from "@/forum/refreshAfterWriting";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useAttachments } from "@/media/hooks/useAttachments";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { postBody, topicTitle } from "@domain/forum/schemas";
import { z } from "@domain/schema";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

/** What differs between a new topic, a reply and an edit. */
export interface ComposerPlan<Answer> {
  /** What the editor holds before the member writes. */
  untouched: Writing;
  withTitle?: boolean;
  withCategory?: boolean;
  send: (post: Omit<Draft, "media"> & { mediaIds: string[] }) => Promise<Answer>;
  onSent: (answer: Answer) => void;
}

export interface DraftSlot {
  key: string;
  restored: Draft | null;
  start: Writing;
}

/** The editor's form. It keeps a draft on the device from the first letter until the server has the post. */
export function useComposer<Answer>(plan: ComposerPlan<Answer>, { key, restored, start }: DraftSlot) {
  const online = useOnline();
  const attachments = useAttachments({ initial: start.media });
  const [quotedPostId, setQuotedPostId] = useState(start.quotedPostId);
  const [freshId] = useState(randomUUID);
  const [draftFailed, setDraftFailed] = useState(false);
  const leave = useLeaveGuard(draftFailed || attachments.blocked);
  // A restored draft may have been posted with its answer lost. New words must not overwrite that post.
  const idFor = (body: string) => (body.trim() === restored?.body.trim() ? restored.id : freshId);

  const form = useSchemaForm({
    schema: z.object({
      categoryId: z.number().min(plan.withCategory ? 1 : 0, "category_needed"),
      title: plan.withTitle ? topicTitle : z.string(),
      body: postBody,
    }),
    defaults: { categoryId: start.categoryId, title: start.title, body: start.body },
    async save(values) {
      if (!online) throw new ApiError("offline");
      const answer = await plan.send({
        ...values,
        id: idFor(values.body),
        quotedPostId,
        mediaIds: attachments.mediaIds,
      });
      await writeDraft(key, null).catch(log.warn);
      void refreshAfterWriting();
      leave(() => plan.onSent(answer));
    },
  });

  const [categoryId, title, body] = useWatch({
    control: form.control,
    name: ["categoryId", "title", "body"],
  });
  const draft: Draft = {
    id: idFor(body),
    categoryId,
    title,
    body,
    quotedPostId,
    media: attachments.uploaded,
  };
  const json = !form.saved && differs(draft, plan.untouched) ? JSON.stringify(draft) : null;
  useEffect(() => {
    writeDraft(key, json).then(
      () => setDraftFailed(false),
      () => setDraftFailed(json !== null),
    );
  }, [key, json]);

  return { ...form, attachments, body, quotedPostId, removeQuote: () => setQuotedPostId(null) };
}
