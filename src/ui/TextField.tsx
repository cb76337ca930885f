import Field, { type FieldProps } from "@/ui/Field";
import IconButton from "@/ui/IconButton";
import Input, { type InputProps } from "@/ui/Input";
import { useState } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

const EXACT = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keyboard and autofill of each kind of text. */
const KINDS = {
  prose: {},
  exact: EXACT,
  username: { ...EXACT, autoComplete: "username" },
  email: { ...EXACT, autoComplete: "email", inputMode: "email" },
  password: { ...EXACT, autoComplete: "current-password" },
  newPassword: { ...EXACT, autoComplete: "new-password" },
  code: { autoComplete: "one-time-code", inputMode: "numeric" },
  phone: { autoComplete: "tel", inputMode: "tel" },
  whole: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
} satisfies Record<string, Partial<InputProps>>;

type Props<Values extends FieldValues, Parsed> = InputProps &
  Pick<FieldProps, "hint" | "style"> & {
    control: Control<Values, unknown, Parsed>;
    name: Path<Values>;
    kind?: keyof typeof KINDS;
  };

/** A text box that is bound to a form from `useSchemaForm`. */
export default function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  kind = "prose",
  label,
  hint,
  style,
  ...rest
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  const secret = kind === "password" || kind === "newPassword";

  return (
    <Field label={label} hint={hint} error={error?.message} style={style}>
      <Input
        ref={ref}
        label={label}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        secureTextEntry={secret && !revealed}
        trailing={
          secret && (
            <IconButton
              icon={revealed ? "hide" : "show"}
              label={t(revealed ? "conceal" : "reveal")}
              color="muted"
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...KINDS[kind]}
        {...rest}
      />
    </Field>
  );
}
