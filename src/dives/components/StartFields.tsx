import SideBySide from "@/dives/components/SideBySide";
import type { DiveControl } from "@/dives/diveForm";
import DateField from "@/ui/DateField";
import { siteClock, withSiteClock } from "@domain/dives/localTime";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function StartFields({ control }: { control: DiveControl }) {
  const { t } = useTranslation("dives", { keyPrefix: "fields" });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "date" });
  const clock = {
    value: siteClock(value),
    onChange: (picked: Date) => onChange(withSiteClock(value, picked)),
  };

  return (
    <SideBySide>
      <DateField {...clock} mode="date" label={t("date")} error={error?.message} />
      <DateField {...clock} mode="time" label={t("time")} />
    </SideBySide>
  );
}
