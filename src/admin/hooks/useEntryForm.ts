import { useSchemaForm } from "@/hooks/useSchemaForm";
import { refreshEverything, useStaffWrite } from "@/moderation/hooks/useStaffWrite";
import type { Question } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

/** The form of a category or a rank. It returns to the list once the entry is saved or removed. */
export function useEntryForm<Typed extends FieldValues, Parsed>(
  plan: Parameters<typeof useSchemaForm<Typed, Parsed, unknown>>[0],
) {
  const { t } = useTranslation();
  const { write } = useStaffWrite();
  const form = useSchemaForm<Typed, Parsed, void>({
    ...plan,
    async save(values): Promise<void> {
      await plan.save(values);
      toast(t("saved"));
      leave();
      void refreshEverything();
    },
  });
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const remove = (question: Question, send: () => Promise<void>, done: string) =>
    write({ question: { ...question, tone: "alarm" }, send: () => send().then(() => leave()), done });
  return { ...form, remove };
}
