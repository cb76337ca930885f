import { useOnlineFriends } from "@/messages/hooks/useOnlineFriends";
import Avatar from "@/ui/Avatar";
import { SEA_GRADIENT } from "@/ui/brand";
import Mark from "@/ui/Mark";
import { themedSheet } from "@/ui/theme";
import type { MemberCard } from "@domain/account/member";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

type Props = { member: MemberCard | null; system?: boolean; size: number };

/** A member with their online dot, or Nefes itself, whose square no member's round avatar can copy. */
export default function ChatAvatar({ member, system, size }: Props) {
  const { t } = useTranslation("messages");
  const styles = useSheet();
  const onlineFriends = useOnlineFriends();

  if (system) {
    return (
      <LinearGradient
        colors={SEA_GRADIENT}
        style={[styles.square, { width: size, height: size, borderRadius: size / 4 }]}
      >
        <Mark size={size * 0.7} />
      </LinearGradient>
    );
  }
  return (
    <View>
      <Avatar member={member} size={size} />
      {member && onlineFriends?.includes(member.id) && (
        <View role="img" aria-label={t("online")} style={styles.dot} />
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  square: { alignItems: "center", justifyContent: "center" },
  dot: {
    position: "absolute",
    right: -1,
    bottom: -1,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2.5,
    borderColor: colors.canvas,
    backgroundColor: colors.safe,
  },
}));
