import { useUnreadCount } from "@/messages/hooks/useUnreadCount";
import LiveCard from "@/safety/components/LiveCard";
import TabButton from "@/shell/components/TabButton";
import { COLUMN, themedSheet } from "@/ui/theme";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const TABS = [
  { route: "index", icon: "forum" },
  { route: "dives", icon: "log" },
  { route: "safe-dive", icon: "timer" },
  { route: "messages", icon: "chat" },
  { route: "profile", icon: "person" },
] as const;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation("shell");
  const styles = useSheet();
  const unread = useUnreadCount();
  const current = state.routes[state.index]?.name;

  return (
    <View>
      <LiveCard onSafeDiveTab={current === "safe-dive"} />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ route, icon }) => (
            <TabButton
              key={route}
              icon={icon}
              label={t(`tabs.${route}`)}
              selected={route === current}
              unread={route === "messages" ? unread : 0}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  tabs: { ...COLUMN, flexDirection: "row" },
}));
