import { buzz } from "@/device/haptics";
import { useMe } from "@/hooks/useMe";
import { useSafetyStatus } from "@/safety/hooks/useSafetyStatus";
import { closeOverlays } from "@/ui/overlays";
import type { SafetyStatus } from "@domain/safety/api";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";

/** Puts an alert that the member has not opened in front of them, once, whichever screen they are on. */
export function useRaisedAlerts(): void {
  const { t } = useTranslation("safety");
  const me = useMe();
  const pathname = usePathname();
  const status = useSafetyStatus();
  const raised = useRef(new Set<string>());

  const raiseNext = useEffectEvent(({ watching, unansweredTests }: SafetyStatus) => {
    const overdue = watching.filter(({ state }) => state === "alerted");
    const alerts = overdue
      .filter(({ contacts }) => !contacts.some(({ id, openedAt }) => id === me.id && openedAt))
      .map(({ id, diver }) => ({
        key: id,
        path: `/alerts/${id}` as const,
        words: t("alert.overdue", { name: diver.username }),
      }));
    const tests = unansweredTests.map(({ id, username, testSentAt }) => ({
      key: `${id} ${testSentAt}`,
      path: `/test-alert/${id}` as const,
      words: t("test.from", { name: username }),
    }));

    // A test never covers a real alert.
    const next = (overdue.length > 0 ? alerts : tests).find(({ key }) => !raised.current.has(key));
    if (!next) return;
    raised.current.add(next.key);
    buzz("alarm");
    AccessibilityInfo.announceForAccessibility(next.words);
    Keyboard.dismiss();
    closeOverlays();
    if (pathname !== next.path) router.navigate(`${next.path}?raised=1`);
  });

  useEffect(() => {
    if (status) raiseNext(status);
  }, [status]);
}
