import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { inputBox, inputText } from "@/ui/inputLook";
import Text from "@/ui/Text";
import { themedSheet, useColors } from "@/ui/theme";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

export type InputProps = Omit<TextInputProps, "style"> & {
  label: string;
  icon?: IconName;
  unit?: string;
  /** An icon button at the right. */
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

/** A bare text box, such as for a search or a chat. In a form, use `TextField`. */
export default function Input({
  label,
  icon,
  unit,
  trailing,
  invalid,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const styles = useSheet();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, rest.multiline && styles.tall]}
        {...rest}
      />
      {unit ? (
        <Text color="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  box: { ...inputBox(colors), flexDirection: "row", alignItems: "center" },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.caution },
  // The box shows the focus.
  text: {
    ...inputText(colors),
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  tall: { minHeight: 108, textAlignVertical: "top" },
  icon: { marginLeft: 12, marginRight: -6 },
  unit: { marginRight: 14 },
}));
