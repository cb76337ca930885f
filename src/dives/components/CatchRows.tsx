import CatchHints from "@/dives/components/CatchHints";
import FishMark from "@/dives/components/FishMark";
import SideBySide from "@/dives/components/SideBySide";
import SpeciesPicker from "@/dives/components/SpeciesPicker";
import { readCatch, type DiveControl } from "@/dives/diveForm";
import { useDiveWords } from "@/dives/hooks/useDiveWords";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import Row from "@/ui/Row";
import TextField from "@/ui/TextField";
import { themedSheet } from "@/ui/theme";
import { MAX_CATCHES } from "@domain/dives/schemas";
import { speciesNamed } from "@domain/dives/species";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function CatchRows({ control }: { control: DiveControl }) {
  const { t } = useTranslation("dives", { keyPrefix: "catches" });
  const styles = useSheet();
  const words = useDiveWords();
  const {
    fields: rows,
    append,
    update,
    remove,
  } = useFieldArray({ control, name: "catches", keyName: "rowKey" });
  const [date, typed] = useWatch({ control, name: ["date", "catches"] });
  // One past the last row stands for a new one.
  const [pickingAt, setPickingAt] = useState<number | null>(null);
  const catches = typed.map(readCatch);

  const setSpecies = (place: number, species: string) => {
    const row = typed[place];
    if (row) update(place, { ...row, species });
    else
      append({ id: randomUUID(), species, count: "1", weightKg: "", lengthCm: "" }, { shouldFocus: false });
    setPickingAt(null);
  };

  return (
    <>
      {rows.map(({ rowKey, id, species }, place) => {
        const name = words.species(species);
        const caught = catches.find((each) => each.id === id);
        return (
          <View key={rowKey} role="group" aria-label={name} style={styles.card}>
            <Row
              leading={<FishMark species={species} />}
              title={name}
              detail={speciesNamed(species)?.latin}
              onPress={() => setPickingAt(place)}
              controls={
                <IconButton
                  icon="close"
                  color="muted"
                  label={t("remove", { name })}
                  onPress={() => remove(place)}
                />
              }
            />
            <SideBySide>
              <TextField
                control={control}
                name={`catches.${place}.count`}
                kind="whole"
                label={t("count")}
                selectTextOnFocus
              />
              <TextField
                control={control}
                name={`catches.${place}.weightKg`}
                kind="decimal"
                label={t("weightKg")}
              />
              <TextField
                control={control}
                name={`catches.${place}.lengthCm`}
                kind="decimal"
                label={t("lengthCm")}
              />
            </SideBySide>
            {caught && <CatchHints caught={caught} dive={{ date, catches }} />}
          </View>
        );
      })}
      {rows.length < MAX_CATCHES && (
        <Button label={t("add")} icon="add" look="tinted" onPress={() => setPickingAt(rows.length)} />
      )}
      {pickingAt !== null && (
        <SpeciesPicker
          onPick={(species) => setSpecies(pickingAt, species)}
          onClose={() => setPickingAt(null)}
        />
      )}
    </>
  );
}

const useSheet = themedSheet((colors) => ({
  card: {
    gap: 12,
    padding: 12,
    paddingTop: 0,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
