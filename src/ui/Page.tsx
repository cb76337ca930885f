import OfflineBanner from "@/ui/OfflineBanner";
import ReloadBanner from "@/ui/ReloadBanner";
import TabTitle from "@/ui/TabTitle";
import { COLUMN, themedSheet } from "@/ui/theme";
import TopBar, { type TopBarProps } from "@/ui/TopBar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The frame of a screen. It keeps its content clear of the notch, the home bar and the keyboard. */
export default function Page({ children, ...bar }: TopBarProps & { children: ReactNode }) {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bar.tab ? 0 : insets.bottom }]}>
      {typeof bar.title === "string" && <TabTitle screen={bar.title} />}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <TopBar {...bar} />
        <OfflineBanner />
        <ReloadBanner />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  column: { ...COLUMN, flex: 1 },
}));
