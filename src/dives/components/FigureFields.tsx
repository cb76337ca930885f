import SideBySide from "@/dives/components/SideBySide";
import type { DiveControl, DiveNumber } from "@/dives/diveForm";
import TextField from "@/ui/TextField";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

/** A phone's decimal pad has no minus sign, and water under ice is below zero. */
const SIGNED_KEYS = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "decimal-pad",
} as const);

export default function FigureFields({ control }: { control: DiveControl }) {
  const { t } = useTranslation("dives");
  const needed = (name: DiveNumber) => ({ control, name, label: t(`fields.${name}`) });
  const optional = (name: DiveNumber) => ({ ...needed(name), placeholder: t("editor.optional") });

  return (
    <>
      <SideBySide>
        <TextField {...needed("maxDepthM")} kind="decimal" unit={t("units.m")} />
        <TextField {...needed("durationMin")} kind="whole" unit={t("units.min")} />
      </SideBySide>
      <SideBySide>
        <TextField {...optional("waterTempC")} keyboardType={SIGNED_KEYS} unit={t("units.celsius")} />
        <TextField {...optional("visibilityM")} kind="decimal" unit={t("units.m")} />
      </SideBySide>
      <SideBySide>
        <TextField {...optional("descentCount")} kind="whole" />
        <TextField {...optional("longestDescentS")} kind="whole" unit={t("units.s")} />
      </SideBySide>
    </>
  );
}
