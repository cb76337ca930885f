import Badge from "@/ui/Badge";
import type { MemberStanding } from "@domain/moderation/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function StandingBadges({ member }: { member: MemberStanding }) {
  const { t } = useTranslation(["moderation", "ui"]);
  const isStaff = member.role !== "member";
  return (
    <View style={styles.badges}>
      <Badge
        label={t(`ui:roles.${member.role}`)}
        icon={isStaff ? "shield" : undefined}
        tone={isStaff ? "action" : "muted"}
      />
      {member.suspendedUntil ? (
        <Badge label={t("members.groups.suspended")} icon="block" tone="caution" />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
