import Button from "@/ui/Button";
import { dialogState, type Dialog } from "@/ui/dialogs";
import Row from "@/ui/Row";
import Sheet from "@/ui/Sheet";
import Text from "@/ui/Text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

export default function DialogHost() {
  const { t } = useTranslation();
  const dialog = useSnapshot(dialogState).queue[0] as Dialog | undefined;
  const [leaving, setLeaving] = useState<{ then?: () => void } | null>(null);
  if (!dialog) return null;

  const finish = (then?: () => void) => {
    setLeaving(null);
    if (dialogState.queue[0] !== dialog) return;
    dialogState.queue.shift();
    then?.();
  };
  // iOS cannot present a picker or another dialog until this one has gone.
  const close = (then?: () => void) =>
    Platform.OS === "ios" ? setLeaving((first) => first ?? { then }) : finish(then);
  const sheet = { visible: !leaving, onGone: () => leaving && finish(leaving.then) };

  if ("actions" in dialog) {
    return (
      <Sheet {...sheet} title={dialog.title} onClose={() => close()}>
        <View>
          {dialog.actions.map(({ label, icon, tone, onPress }) => (
            <Row
              key={label}
              title={label}
              icon={icon}
              tone={tone}
              controls={<View />}
              onPress={() => close(onPress)}
            />
          ))}
        </View>
      </Sheet>
    );
  }

  const { title, text, confirm, decline, tone } = dialog.question;
  const answer = (agreed: boolean) => () => close(() => dialog.answer(agreed));
  return (
    <Sheet {...sheet} title={title} onClose={answer(false)}>
      {text ? <Text color="muted">{text}</Text> : null}
      <View style={styles.buttons}>
        <Button label={confirm} tone={tone} onPress={answer(true)} />
        <Button label={decline ?? t("cancel")} look="tinted" tone="muted" onPress={answer(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
