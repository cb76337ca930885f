import LegalText from "@/privacy/components/LegalText";
import Point from "@/privacy/components/Point";
import { useTranslation } from "react-i18next";

const RULES = [
  ["safety", "lifebuoy"],
  ["alerts", "timer"],
  ["law", "fish"],
  ["selling", "block"],
  ["spots", "place"],
  ["respect", "people"],
  ["content", "photo"],
  ["reporting", "flag"],
  ["moderation", "law"],
] as const;

export default function CommunityRules() {
  const { t } = useTranslation("privacy", { keyPrefix: "legal.rules" });
  return (
    <LegalText purpose="rules" icon="people">
      {RULES.map(([rule, icon]) => (
        <Point key={rule} icon={icon} title={t(`${rule}.title`)} text={t(`${rule}.text`)} />
      ))}
    </LegalText>
  );
}
