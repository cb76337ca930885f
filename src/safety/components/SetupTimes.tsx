import { useFormats } from "@/hooks/useFormats";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { planOf, QUICK_LENGTHS_MIN, type ChosenTimes } from "@/safety/plannedTimes";
import Button from "@/ui/Button";
import Chips from "@/ui/Chips";
import DateField from "@/ui/DateField";
import Field from "@/ui/Field";
import Section from "@/ui/Section";
import { GRACE_CHOICES_MIN, startFault } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const GRACE_CHOICES = GRACE_CHOICES_MIN.map((value) => ({ value, label: String(value) }));

type Props = { times: ChosenTimes; onChange: (times: ChosenTimes) => void };

export default function SetupTimes({ times, onChange }: Props) {
  const { t } = useTranslation("safety", { keyPrefix: "setup" });
  const formats = useFormats();
  const now = useServerNow("minute");
  const plan = planOf(times, now);
  const setStart = (start: Date | null) => onChange({ ...times, start });
  const setEnd = (end: Date | number) => onChange({ ...times, end });
  const start = { value: new Date(plan.startAt), onChange: setStart, style: styles.half };

  return (
    <Section title={t("howLong")} gap={12}>
      <Chips
        label={t("howLong")}
        choices={QUICK_LENGTHS_MIN.map((value) => ({ value, label: formats.minutes(value) }))}
        value={typeof times.end === "number" ? times.end : undefined}
        onChange={setEnd}
      />
      <Field error={startFault(plan, now) ?? undefined}>
        <View style={styles.pair}>
          <DateField mode="time" label={t("startTime")} {...start} />
          <DateField
            mode="time"
            label={t("endTime")}
            value={new Date(plan.endAt)}
            onChange={setEnd}
            style={styles.half}
          />
        </View>
      </Field>
      {times.start && (
        <View style={styles.pair}>
          <DateField mode="date" label={t("startDay")} {...start} />
          <View style={styles.half}>
            <Button look="tinted" label={t("fromNow")} onPress={() => setStart(null)} />
          </View>
        </View>
      )}
      <Field label={t("grace")} hint={t("graceHint")}>
        <Chips
          label={t("grace")}
          choices={GRACE_CHOICES}
          value={times.graceMin}
          onChange={(graceMin) => onChange({ ...times, graceMin })}
        />
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  half: { flex: 1 },
});
