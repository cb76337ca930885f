import type { FieldProps } from "@/ui/Field";

export type DateFieldProps = FieldProps & {
  label: string;
  /** Which part of `value` it changes, in the device's time zone. Android has no picker for both at once. */
  mode: "date" | "time";
  value: Date;
  onChange: (value: Date) => void;
};
