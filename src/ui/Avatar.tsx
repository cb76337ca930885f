import { SERVER_URL } from "@/api/serverUrl";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import type { MemberCard } from "@domain/account/member";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

type Props = {
  /** Null for a deleted member. */
  member: Pick<MemberCard, "username" | "avatarUrl"> | null;
  size?: number;
};

/** White initials keep a contrast of 4.5 on each. */
const GROUNDS = ["#0B6E8A", "#0A66B8", "#1B7542", "#6B4FBB", "#9A5500", "#A23B72", "#3D5A80", "#00756F"];

export default function Avatar({ member, size = 40 }: Props) {
  if (!member) return <RoundIcon name="person" tone="muted" size={size} />;

  const { username, avatarUrl } = member;
  const ground =
    GROUNDS[[...username].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % GROUNDS.length];
  const initials = username
    .split("_")
    .map((word) => word.charAt(0))
    .join("")
    .slice(0, 2)
    .toLocaleUpperCase("tr");
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Text
        variant="title"
        color="onSea"
        allowFontScaling={false}
        style={{ fontSize: Math.max(13, size * 0.42), lineHeight: size }}
      >
        {initials}
      </Text>
      {avatarUrl ? (
        <Image source={SERVER_URL + avatarUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
