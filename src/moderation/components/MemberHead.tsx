import { useFormats } from "@/hooks/useFormats";
import StandingBadges from "@/moderation/components/StandingBadges";
import Avatar from "@/ui/Avatar";
import Text from "@/ui/Text";
import type { MemberStanding } from "@domain/moderation/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function MemberHead({ member }: { member: MemberStanding }) {
  const { t } = useTranslation(["moderation", "points"]);
  const joined = t("members.joined", { day: useFormats().day(member.createdAt) });
  return (
    <View style={styles.head}>
      <Avatar member={member} size={64} />
      <View style={styles.words}>
        <Text variant="title" numberOfLines={1}>
          {member.username}
        </Text>
        <StandingBadges member={member} />
        <Text
          variant="small"
          color="muted"
        >{`${t("points:points", { count: member.points })} · ${joined}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 14 },
  words: { flex: 1, gap: 4 },
});
