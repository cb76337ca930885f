import type { Holding } from "@/privacy/holdings";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const FACTS = ["what", "why", "who", "kept"] as const;

export default function HoldingFacts({ kind }: Pick<Holding, "kind">) {
  const { t } = useTranslation("privacy");
  return FACTS.map((fact) => (
    <View key={fact} accessible>
      <Text variant="caption" color="muted">
        {t(`facts.${fact}`)}
      </Text>
      <Text>{t(`holdings.${kind}.${fact}`)}</Text>
    </View>
  ));
}
