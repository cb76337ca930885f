import Body from "@/ui/Body";
import IconButton from "@/ui/IconButton";
import { useOverlay } from "@/ui/overlays";
import Text from "@/ui/Text";
import { COLUMN, GUTTER, themedSheet } from "@/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type Props = {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** iOS only: the sheet has left the screen, so that something else may be presented. */
  onGone?: () => void;
  children: ReactNode;
};

/** A panel that rises over the screen. iOS shows one at a time, so close it before asking a question. */
export default function Sheet({ title, visible, onClose, onGone, children }: Props) {
  const { t } = useTranslation();
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  useOverlay(visible, onClose);
  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <View style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.sheet, { marginTop: insets.top + 24 }]}>
          <View style={styles.head}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("close")} color="muted" onPress={onClose} />
          </View>
          <Body>{children}</Body>
          <View style={{ height: insets.bottom }} />
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const useSheet = themedSheet((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.raised,
  },
  head: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingTop: 12,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  title: { flex: 1, paddingVertical: 8 },
}));
