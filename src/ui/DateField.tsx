import { useFormats } from "@/hooks/useFormats";
import { useLanguage } from "@/hooks/useLanguage";
import type { DateFieldProps } from "@/ui/DateField.types";
import Field from "@/ui/Field";
import { inputBox, inputText } from "@/ui/inputLook";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, Pressable, View } from "react-native";

export default function DateField({ mode, value, onChange, ...field }: DateFieldProps) {
  const styles = useSheet();
  const formats = useFormats();
  const language = useLanguage();
  const picker = { mode, value, onValueChange: (_event: unknown, picked: Date) => onChange(picked) };
  const written = mode === "date" ? formats.day(value) : formats.clock(value);

  return (
    <Field {...field}>
      {Platform.OS === "android" ? (
        <Pressable
          role="button"
          aria-label={`${field.label}: ${written}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
          style={({ pressed }) => [styles.box, pressed && PRESSED]}
        >
          <Text style={styles.text}>{written}</Text>
        </Pressable>
      ) : (
        <View style={styles.compact}>
          <DateTimePicker
            {...picker}
            display="compact"
            locale={language === "tr" ? "tr-TR" : "en-GB"}
            accessibilityLabel={field.label}
          />
        </View>
      )}
    </Field>
  );
}

const useSheet = themedSheet((colors) => ({
  box: { ...inputBox(colors), justifyContent: "center" },
  text: inputText(colors),
  compact: { minHeight: 50, alignItems: "flex-start", justifyContent: "center" },
}));
