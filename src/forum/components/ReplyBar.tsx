import SuspensionBanner from "@/account/components/SuspensionBanner";
import { useMe } from "@/hooks/useMe";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import type { Topic } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

/** The way to reply, or the reason why there is none. */
export default function ReplyBar({ topic }: { topic: Topic }) {
  const { t } = useTranslation("forum");
  const { suspendedUntil } = useMe();
  if (suspendedUntil) return <SuspensionBanner />;
  if (topic.hidden) return <Callout tone="caution" icon="hide" text={t("topic.hiddenText")} />;
  if (topic.locked) return <Callout tone="muted" icon="lock" text={t("topic.lockedText")} />;
  return <Button label={t("reply")} icon="reply" onPress={() => router.push(`/topics/${topic.id}/reply`)} />;
}
