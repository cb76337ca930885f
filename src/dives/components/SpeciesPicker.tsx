import FishMark from "@/dives/components/FishMark";
import { useDives } from "@/dives/hooks/useDiveLog";
import { dotted } from "@/dives/hooks/useDiveWords";
import { recentSpecies } from "@/dives/recents";
import { useLanguage } from "@/hooks/useLanguage";
import Badge from "@/ui/Badge";
import Icon from "@/ui/Icon";
import Input from "@/ui/Input";
import Row from "@/ui/Row";
import Sheet from "@/ui/Sheet";
import { MAX_SPECIES_LENGTH } from "@domain/dives/schemas";
import { speciesKey, speciesNamed, suggestSpecies } from "@domain/dives/species";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

type Props = { onPick: (species: string) => void; onClose: () => void };

export default function SpeciesPicker({ onPick, onClose }: Props) {
  const { t } = useTranslation("dives", { keyPrefix: "species" });
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const recent = recentSpecies(useDives() ?? []);
  const [typed, setTyped] = useState("");

  const ownName = typed.trim();
  const offers = suggestSpecies(typed, recent, language);
  const isAmong = (names: string[], name: string) =>
    names.some((each) => speciesKey(each) === speciesKey(name));

  return (
    <Sheet visible title={t("title")} onClose={onClose}>
      <Input
        label={t("search")}
        placeholder={t("search")}
        icon="search"
        autoCorrect={false}
        maxLength={MAX_SPECIES_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {/* The sheet keeps its height as the list narrows, so the search box stays under the finger. */}
      <View style={{ minHeight: height - 200 }}>
        {offers.map((name) => {
          const species = speciesNamed(name);
          const trait = species?.traits?.at(-1);
          return (
            <Row
              key={name}
              title={name}
              detail={
                species && dotted(language === "tr" ? species.also?.join(", ") : species.tr, species.latin)
              }
              leading={<FishMark species={name} />}
              value={trait && <Badge label={t(trait)} tone={trait === "invasive" ? "muted" : "caution"} />}
              controls={
                <View>{isAmong(recent, name) && <Icon name="history" color="muted" size={20} />}</View>
              }
              onPress={() => onPick(name)}
            />
          );
        })}
        {ownName !== "" && !isAmong(offers, ownName) && (
          <Row
            title={t("useTyped", { name: ownName })}
            detail={t("notListed")}
            icon="edit"
            tone="muted"
            controls={<View />}
            onPress={() => onPick(ownName)}
          />
        )}
      </View>
    </Sheet>
  );
}
