import { signInState } from "@/api/signIn";
import { memberKey } from "@/device/memberStorage";
import type { TypedDive } from "@/dives/diveForm";
import { useMe } from "@/hooks/useMe";
import { toast } from "@/ui/toast";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

interface Draft {
  /** What the editor had when it opened. */
  start: TypedDive;
  isNew: boolean;
  typed: TypedDive;
}

type Editor = Pick<UseFormReturn<TypedDive>, "reset" | "subscribe">;
type Opening = Omit<Draft, "typed"> & { isPrefilled: boolean };

const isSame = (one: TypedDive, other: TypedDive) => JSON.stringify(one) === JSON.stringify(other);

/** A draft of a dive that has changed since would undo that change unseen. */
function suits(draft: Draft, { start, isNew, isPrefilled }: Opening): boolean {
  if (!isNew) return isSame(draft.start, start);
  return draft.isNew && (!isPrefilled || draft.start.date === start.date);
}

// Saving the dive is what reports a store that fails.
const ignore = () => undefined;

/** Brings back what was typed if the app was ended, or the member signed out, with the editor open. */
export function useDiveDraft({ reset, subscribe }: Editor, opening: Opening): void {
  const { t } = useTranslation("dives");
  const key = memberKey(useMe().id, "diveDraft");
  const { start, isNew } = opening;

  const restore = useEffectEvent((draft: Draft) => {
    if (!suits(draft, opening)) return false;
    reset(draft.typed, { keepDefaultValues: true });
    toast(t("editor.restored"));
    return true;
  });

  useEffect(() => {
    let ownsDraft = false;
    AsyncStorage.getItem(key)
      .then((json) => {
        if (json && !ownsDraft) ownsDraft = restore(JSON.parse(json));
      })
      .catch(ignore);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        if (!ownsDraft && isSame(values, start)) return;
        ownsDraft = true;
        const draft: Draft = { start, isNew, typed: values };
        AsyncStorage.setItem(key, JSON.stringify(draft)).catch(ignore);
      },
    });
    return () => {
      unsubscribe();
      if (ownsDraft && signInState.me) AsyncStorage.removeItem(key).catch(ignore);
    };
  }, [key, subscribe, start, isNew]);
}
