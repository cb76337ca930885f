import { useLanguage } from "@/hooks/useLanguage";
import { useMe } from "@/hooks/useMe";
import { useRanks } from "@/points/hooks/useRanks";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import { rankName } from "@domain/points/ranks";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** How many invitations are left this month, or at which rank they begin. */
export default function Allowance({ available }: { available: number }) {
  const { t } = useTranslation("invitations");
  const language = useLanguage();
  const { rank, points } = useMe();
  const firstInviting = useRanks()?.find((each) => each.minPoints > points && each.invitesPerMonth > 0);
  const earned = available > 0 || rank.invitesPerMonth > 0;

  return (
    <View style={styles.allowance}>
      <RoundIcon name={earned ? "invite" : "lock"} tone={earned ? "safe" : "muted"} size={64} />
      <Text variant="title" centered>
        {earned ? t("available", { count: available }) : t("unavailable")}
      </Text>
      <Text color="muted" centered>
        {earned
          ? t("renews")
          : firstInviting &&
            t("opensAt", { rank: rankName(firstInviting, language), points: firstInviting.minPoints })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ allowance: { alignItems: "center", gap: 8, paddingTop: 8 } });
