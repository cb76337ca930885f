import { useFormats } from "@/hooks/useFormats";
import RankBadge from "@/points/components/RankBadge";
import Avatar from "@/ui/Avatar";
import Badge from "@/ui/Badge";
import FigureTiles from "@/ui/FigureTiles";
import SeaPanel from "@/ui/SeaPanel";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import type { Profile } from "@domain/profile/api";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

type Props = { member: Omit<Profile, "relation" | "postCount">; postCount: number | undefined };

export default function ProfileCard({ member, postCount }: Props) {
  const { t } = useTranslation(["profile", "ui"]);
  const styles = useSheet();
  const formats = useFormats();
  return (
    <SeaPanel>
      <View style={styles.head}>
        <View style={styles.ring}>
          <Avatar member={member} size={68} />
        </View>
        <View style={styles.words}>
          <Text
            role="heading"
            aria-level={2}
            variant={member.username.length > 14 ? "heading" : "title"}
            color="onSea"
          >
            {member.username}
          </Text>
          <View style={styles.badges}>
            <RankBadge rankId={member.rankId} />
            {member.role !== "member" && (
              <Badge icon="shield" tone="action" label={t(`ui:roles.${member.role}`)} />
            )}
          </View>
          <Text variant="small" color="onSeaMuted">
            {t("since", { month: formats.month(member.createdAt) })}
          </Text>
        </View>
      </View>
      {member.bio ? <Text color="onSea">{member.bio}</Text> : null}
      <FigureTiles
        onSea
        figures={[
          { label: t("points"), value: formats.number(member.points) },
          { label: t("posts"), value: postCount === undefined ? "–" : formats.number(postCount) },
        ]}
      />
    </SeaPanel>
  );
}

const useSheet = themedSheet((colors) => ({
  head: { flexDirection: "row", alignItems: "center", gap: 14 },
  ring: { borderRadius: 999, borderWidth: 2, borderColor: colors.onSea },
  words: { flex: 1, gap: 4 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
}));
