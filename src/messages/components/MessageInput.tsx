import { inputBox, inputText } from "@/ui/inputLook";
import { TAP_SIZE, themedSheet, useColors } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, type TextInputKeyPressEvent } from "react-native";

type Props = { text: string; onChange: (text: string) => void; onEnter: () => void };

/** A box that grows with its text. In a browser Enter sends, and Shift+Enter breaks the line. */
export default function MessageInput({ text, onChange, onEnter }: Props) {
  const { t } = useTranslation("messages");
  const styles = useSheet();
  const colors = useColors();

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const pressed = event.nativeEvent;
    if (
      !(pressed instanceof KeyboardEvent) ||
      pressed.key !== "Enter" ||
      pressed.shiftKey ||
      pressed.isComposing
    )
      return;
    event.preventDefault();
    onEnter();
  }

  return (
    <TextInput
      aria-label={t("composer.label")}
      placeholder={t("composer.label")}
      placeholderTextColor={colors.muted}
      multiline
      value={text}
      onChangeText={onChange}
      style={styles.box}
      {...(Platform.OS === "web" && { rows: 1, onKeyPress: sendOnEnter })}
    />
  );
}

const useSheet = themedSheet((colors) => ({
  box: {
    ...inputBox(colors),
    ...inputText(colors),
    ...(Platform.OS === "web" && { fieldSizing: "content", outlineColor: colors.action }),
    flex: 1,
    minWidth: 0,
    minHeight: TAP_SIZE,
    maxHeight: 132,
    borderRadius: TAP_SIZE / 2,
    paddingTop: 10,
    paddingBottom: 10,
  },
}));
