import type { IconName } from "@/ui/icons";
import Row from "@/ui/Row";
import { useColors } from "@/ui/theme";
import { Platform, Switch } from "react-native";

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export default function ToggleRow({ value, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  // react-native-web has a colour of its own for a thumb that is on, and sizes the switch by its height.
  const browserLook = Platform.select({ web: { activeThumbColor: colors.onSea, style: { height: 26 } } });
  return (
    <Row
      {...row}
      controls={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.action }}
          thumbColor={colors.onSea}
          {...browserLook}
        />
      }
    />
  );
}
