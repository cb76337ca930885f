import { useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import Callout from "@/ui/Callout";
import Text from "@/ui/Text";
import { hazardOf, ruleHints, type CatchSoFar, type RuleHint } from "@domain/dives/hints";
import { COMMUNIQUE } from "@domain/dives/speciesList";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

type Props = { caught: CatchSoFar; dive: { date: string; catches: CatchSoFar[] } };

export default function CatchHints({ caught, dive }: Props) {
  const { t } = useTranslation("dives", { keyPrefix: "hints" });
  const formats = useFormats();
  const words = useDiveWords();
  const rules = ruleHints(caught, dive);
  const hazard = hazardOf(caught.species);
  if (rules.length === 0 && !hazard) return null;

  const day = (iso: string) => words.dayAndMonth(parseISO(iso));
  const sentence = (hint: RuleHint) => {
    if (hint.kind === "protected") return t("protected");
    if (hint.kind === "closed") return t("closed", { from: day(hint.from), until: day(hint.until) });
    return t(hint.kind, { limit: hint.limit });
  };
  const source = { name: COMMUNIQUE.name, date: formats.fullDay(parseISO(COMMUNIQUE.amendedTo)) };

  return (
    <Callout
      tone="caution"
      icon={hazard === "poisonous" ? "warning" : "info"}
      text={[...(hazard ? [t(hazard)] : []), ...rules.map(sentence)].join(" ")}
    >
      <Text variant="small" color="muted">
        {t(rules.length > 0 ? "ruleSource" : "hazardSource", source)}
      </Text>
    </Callout>
  );
}
