import { useFormats } from "@/hooks/useFormats";
import { useLanguage } from "@/hooks/useLanguage";
import { STAFF_ICONS } from "@/moderation/staffIcons";
import Row from "@/ui/Row";
import Text from "@/ui/Text";
import { topicPath } from "@domain/forum/links";
import type { StaffAction } from "@domain/moderation/log";
import { REASON_WORDS } from "@domain/moderation/reasons";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

const TAKES_AWAY = /\.(hide|lock|suspend|clear|remove|process)$/;

export default function StaffActionRow({
  action,
  namesMember,
}: {
  action: StaffAction;
  namesMember: boolean;
}) {
  const { t } = useTranslation(["moderation", "ui"]);
  const formats = useFormats();
  const language = useLanguage();
  const { kind, actor, member, topic, postId, detail } = action;

  const about = [
    namesMember && member?.username,
    topic?.title,
    language === "tr" ? detail.nameTr : detail.name,
    detail.role && t(`ui:roles.${detail.role}`),
    detail.days && t("days", { count: detail.days }),
    detail.reason && REASON_WORDS[language][detail.reason],
  ]
    .filter(Boolean)
    .join(" · ");
  const name = actor?.username ?? t(detail.byOperator ? "log.operator" : "ui:deletedMember");

  return (
    <Row
      icon={STAFF_ICONS[kind]}
      tone={TAKES_AWAY.test(kind) ? "caution" : "action"}
      title={t(`did.${kind}`)}
      detail={
        <>
          {about ? (
            <Text variant="small" numberOfLines={2}>
              {about}
            </Text>
          ) : null}
          <Text variant="small" color="muted">
            {t("log.by", { name, time: formats.dayAndClock(action.at) })}
          </Text>
        </>
      }
      onPress={topic ? () => router.push(topicPath(topic.id, postId ?? undefined)) : undefined}
    />
  );
}
