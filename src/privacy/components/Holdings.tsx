import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import HoldingRow from "@/privacy/components/HoldingRow";
import { HOLDINGS, type Holding } from "@/privacy/holdings";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import type { PrivacyOverview } from "@domain/privacy/api";
import { useTranslation } from "react-i18next";

export default function Holdings({ counts, mediaBytes }: PrivacyOverview) {
  const { t } = useTranslation("privacy");
  const formats = useFormats();
  const me = useMe();

  const remarks: Partial<Record<Holding["kind"], string | false>> = {
    account: t("overview.joined", { day: formats.fullDay(me.createdAt) }),
    health: me.bloodType !== null && t("overview.stored"),
    media: mediaBytes > 0 && `${formats.number(Math.ceil(mediaBytes / 100_000) / 10)} MB`,
  };

  function amountOf({ kind, sections }: Holding): string {
    const amounts = sections.map(
      (section) => counts[section] && t(`counts.${section}`, { count: counts[section] }),
    );
    return [...amounts, remarks[kind]].filter(Boolean).join(" · ") || t("overview.notStored");
  }

  return (
    <Section title={t("overview.holdings")}>
      <Text variant="small" color="muted">
        {t("overview.holdingsHint")}
      </Text>
      {HOLDINGS.map((holding) => (
        <HoldingRow key={holding.kind} kind={holding.kind} icon={holding.icon} amount={amountOf(holding)} />
      ))}
    </Section>
  );
}
