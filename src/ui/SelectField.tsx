import type { Choice } from "@/ui/Chips";
import Field, { type FieldProps } from "@/ui/Field";
import { inputBox, inputText } from "@/ui/inputLook";
import { themedSheet, useColors } from "@/ui/theme";
import { Picker } from "@react-native-picker/picker";
import { View } from "react-native";

type Props<Value> = FieldProps & {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Picks one of many choices with the platform's own picker. */
export default function SelectField<Value>({ choices, value, onChange, ...field }: Props<Value>) {
  const styles = useSheet();
  const colors = useColors();
  const choose = (position: number) => {
    const choice = choices[position];
    if (choice) onChange(choice.value);
  };

  return (
    <Field {...field}>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={field.label}
          selectedValue={String(value)}
          onValueChange={(_text, position) => choose(position)}
          dropdownIconColor={colors.muted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {choices.map((choice) => (
            <Picker.Item key={String(choice.value)} label={choice.label} value={String(choice.value)} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useSheet = themedSheet((colors) => ({
  box: { ...inputBox(colors), overflow: "hidden", paddingRight: 10 },
  picker: {
    ...inputText(colors),
    minHeight: 48,
    paddingLeft: 10,
    borderWidth: 0,
    backgroundColor: colors.panel,
  },
  wheel: { ...inputText(colors), height: 120 },
}));
