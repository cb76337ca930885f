import { call } from "@/api/call";
import { useMe } from "@/hooks/useMe";
import { useHideQuestion } from "@/moderation/hooks/useHideQuestion";
import { useStaffWrite } from "@/moderation/hooks/useStaffWrite";
import Button from "@/ui/Button";
import { moderationApi, type ReportGroup } from "@domain/moderation/api";
import { mayModerate, outranks } from "@domain/moderation/powers";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function ReportDecisions({ group }: { group: ReportGroup }) {
  const { t } = useTranslation("moderation");
  const me = useMe();
  const hideQuestion = useHideQuestion();
  const { write, busy } = useStaffWrite();
  const { id, author, reason, targetType } = group;

  const dismiss = () =>
    write({ send: () => call(moderationApi.dismiss, { params: { id } }), done: t("did.report.dismiss") });
  const hide = () =>
    write({
      question: hideQuestion(targetType),
      send: () => call(moderationApi.hideReported, { params: { id } }),
      done: t("queue.actioned"),
    });

  const look = { look: "tinted", size: "small", disabled: busy, style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button {...look} label={t("queue.dismiss")} tone="muted" onPress={dismiss} />
      {mayModerate(me, author) && <Button {...look} label={t("queue.hide")} tone="caution" onPress={hide} />}
      {author && outranks(me, author) && (
        <Button
          {...look}
          label={t("suspend.action")}
          tone="alarm"
          onPress={() =>
            router.push({
              pathname: "/moderation/suspend",
              params: { userId: author.id, reportId: id, reason },
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
