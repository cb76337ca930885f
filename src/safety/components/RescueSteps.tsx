import EmergencyScript from "@/safety/components/EmergencyScript";
import { useHandOff } from "@/safety/hooks/useHandOff";
import Button from "@/ui/Button";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { dialable } from "@domain/safety/schemas";
import type { DiveAlert } from "@domain/safety/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

function NumberedStep({ number, title, hint }: { number: number; title: string; hint?: string }) {
  const styles = useSheet();
  return (
    <View accessible style={styles.step}>
      <View style={styles.disc}>
        <Text variant="label" color="canvas" allowFontScaling={false}>
          {number}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {hint ? <Text color="muted">{hint}</Text> : null}
      </View>
    </View>
  );
}

export default function RescueSteps({ alert }: { alert: DiveAlert }) {
  const { t } = useTranslation("safety", { keyPrefix: "steps" });
  const { openLink } = useHandOff();
  const phone = alert.rescue?.phone;
  return (
    <Section title={t("title")} gap={12}>
      <NumberedStep
        number={1}
        title={t("callDiver", { name: alert.diver.username })}
        hint={phone ? undefined : t("noPhone")}
      />
      {phone ? (
        <Button icon="call" label={t("dial", { phone })} onPress={() => openLink(`tel:${dialable(phone)}`)} />
      ) : null}
      <NumberedStep number={2} title={t("noAnswer")} />
      <Button tone="alarm" icon="call" label={t("call112")} onPress={() => openLink("tel:112")} />
      <NumberedStep number={3} title={t("stayOut")} hint={t("stayOutHint")} />
      <EmergencyScript alert={alert} />
    </Section>
  );
}

const useSheet = themedSheet((colors) => ({
  step: { flexDirection: "row", gap: 10 },
  disc: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.ink,
  },
  words: { flex: 1, paddingTop: 2 },
}));
