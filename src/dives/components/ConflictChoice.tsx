import { useDiveActions } from "@/dives/hooks/useDiveActions";
import { dotted, useDiveWords } from "@/dives/hooks/useDiveWords";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { goBack } from "@/ui/goBack";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import { inDecimalDegrees } from "@domain/coordinates";
import { pinOf, type DiveFields } from "@domain/dives/schemas";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = {
  dive: LoggedDive;
  /** Undefined where the other device deleted the dive. */
  theirs: DiveFields | undefined;
};

/** Both sides of a conflict, each with only what differs from the other. */
export default function ConflictChoice({ dive, theirs }: Props) {
  const { t } = useTranslation("dives");
  const words = useDiveWords();
  const { askToDelete, keepMine, keepTheirs } = useDiveActions(dive.fields.id);
  const mine = dive.deleted ? undefined : dive.fields;

  const inWords = (fields: DiveFields) => {
    const pin = pinOf(fields);
    return {
      date: words.start(fields),
      locationName: fields.locationName,
      pin: pin && inDecimalDegrees(pin),
      ...words.figures(fields),
      catches: fields.catches.map((caught) => dotted(words.counted(caught), words.size(caught))).join("\n"),
      notes: fields.notes,
    };
  };
  const [here, there] = [inWords(dive.fields), inWords(theirs ?? dive.fields)];
  const differing = (Object.keys(here) as (keyof typeof here)[]).filter((name) => here[name] !== there[name]);

  const sides = [
    { side: "mine", worded: mine && here, keep: keepMine, staysHere: mine && theirs },
    { side: "theirs", worded: theirs && there, keep: keepTheirs, staysHere: theirs },
  ] as const;

  return (
    <View style={styles.choice}>
      <Callout
        tone="caution"
        title={t("conflict.title")}
        text={t(!theirs ? "conflict.deletedThere" : mine ? "conflict.bothEdited" : "conflict.deletedHere")}
      />
      {sides.map(({ side, worded, keep, staysHere }) => (
        <Panel key={side} role="group" aria-label={t(`conflict.${side}`)}>
          <Text variant="strong">{t(`conflict.${side}`)}</Text>
          {!(mine && theirs) && (
            <Text color="muted">{t(worded ? "conflict.edited" : "conflict.deleted")}</Text>
          )}
          {worded &&
            differing.map((name) => (
              <View key={name} style={styles.difference}>
                <Text variant="small" color="muted" style={styles.name}>
                  {t(`fields.${name}`)}
                </Text>
                <Text variant="label" selectable style={styles.value}>
                  {worded[name] || t("conflict.empty")}
                </Text>
              </View>
            ))}
          <Button
            label={t(worded ? "conflict.keep" : "delete.action")}
            tone={worded ? "action" : "alarm"}
            look={worded ? "filled" : "tinted"}
            size="small"
            onPress={async () => {
              if (!worded && !(await askToDelete())) return;
              if ((await keep()) && !staysHere) goBack();
            }}
          />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 10 },
  difference: { flexDirection: "row", gap: 12 },
  name: { flex: 2 },
  value: { flex: 3 },
});
