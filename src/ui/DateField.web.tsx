import type { DateFieldProps } from "@/ui/DateField.types";
import Field from "@/ui/Field";
import { inputBox, inputText } from "@/ui/inputLook";
import { SchemeContext, useColors } from "@/ui/theme";
import { format } from "date-fns/format";
import { use, useState } from "react";

export default function DateField({ mode, value, onChange, ...field }: DateFieldProps) {
  const colors = useColors();
  const colorScheme = use(SchemeContext);
  const parts = { date: format(value, "yyyy-MM-dd"), time: format(value, "HH:mm") };
  // While a part is half typed the browser reports no value, and writing the old one back would undo the typing.
  const [typing, setTyping] = useState<string | null>(null);

  const change = (typed: string) => {
    const next = { ...parts, [mode]: typed };
    const moment = new Date(`${next.date}T${next.time}`);
    const complete = !Number.isNaN(moment.getTime());
    setTyping(complete ? null : typed);
    if (complete) onChange(moment);
  };

  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={typing ?? parts[mode]}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setTyping(null)}
        style={{
          ...inputBox(colors),
          ...inputText(colors),
          colorScheme,
          boxSizing: "border-box",
          width: "100%",
        }}
      />
    </Field>
  );
}
