import { blankDive, typedDiveOf, typedDiveSchema, type DivePrefill } from "@/dives/diveForm";
import { diveLogOf } from "@/dives/diveLog";
import { useDiveDraft } from "@/dives/hooks/useDiveDraft";
import { requestSync } from "@/dives/hooks/useDiveSync";
import { shownMedia, type LoggedDive } from "@/dives/sync/loggedDive";
import { useLanguage } from "@/hooks/useLanguage";
import { useMe } from "@/hooks/useMe";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useAttachments } from "@/media/hooks/useAttachments";
import { isUploaded } from "@/media/items";
import { keepMedia } from "@/media/keptMedia";
import { goBack } from "@/ui/goBack";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import type { DiveFields } from "@domain/dives/schemas";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

/** Long enough for the log to be drawn first. */
const SYNC_AFTER_MS = 200;

export type EditorStart = { opened?: LoggedDive; prefill?: DivePrefill };

export function useDiveEditor({ opened, prefill = {} }: EditorStart) {
  const { t } = useTranslation("dives");
  const language = useLanguage();
  const { id: memberId } = useMe();
  const [defaults] = useState(() =>
    opened ? typedDiveOf(opened.fields, language) : blankDive(randomUUID(), prefill),
  );

  const initial = opened ? shownMedia(opened) : [];
  const attachments = useAttachments({ initial, uploadLater: true });
  const added = attachments.items.flatMap((item) => (isUploaded(item) || initial.includes(item) ? [] : item));
  const removedIds = initial.filter((item) => !attachments.items.includes(item)).map(({ id }) => id);

  const form = useSchemaForm({
    schema: typedDiveSchema,
    defaults,
    async save(fields: DiveFields): Promise<void> {
      const addedFiles = await Promise.all(added.map((picked) => keepMedia(memberId, picked)));
      await diveLogOf(memberId).save({ fields, opened, addedFiles, removedIds });
      toast(t("editor.saved"));
      leave(opened ? goBack : () => router.dismissTo("/dives"));
      setTimeout(requestSync, SYNC_AFTER_MS);
    },
  });

  useDiveDraft(form.form, { start: defaults, isNew: !opened, isPrefilled: Boolean(prefill.date) });

  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty || added.length + removedIds.length > 0);

  return { ...form, attachments };
}
