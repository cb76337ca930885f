import DepthChart from "@/dives/components/DepthChart";
import DiveTotals from "@/dives/components/DiveTotals";
import MonthChart from "@/dives/components/MonthChart";
import NoDives from "@/dives/components/NoDives";
import PersonalBests from "@/dives/components/PersonalBests";
import SpeciesChart from "@/dives/components/SpeciesChart";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import Body from "@/ui/Body";
import Chips from "@/ui/Chips";
import Section from "@/ui/Section";
import { useState } from "react";
import { useTranslation } from "react-i18next";

const ALL_YEARS = "";

export default function Statistics({ dives }: { dives: LoggedDive[] }) {
  const { t } = useTranslation("dives", { keyPrefix: "statistics" });
  const [picked, setPicked] = useState(ALL_YEARS);
  if (dives.length === 0) return <NoDives icon="chart" text={t("empty")} />;

  const years = [...new Set(dives.map(({ fields }) => fields.date.slice(0, 4)))];
  const year = years.includes(picked) ? picked : ALL_YEARS;
  const chosen = dives.map(({ fields }) => fields).filter(({ date }) => date.startsWith(year));

  return (
    <Body>
      {years.length > 1 && (
        <Chips
          oneLine
          label={t("period")}
          choices={[
            { value: ALL_YEARS, label: t("allTime") },
            ...years.map((value) => ({ value, label: value })),
          ]}
          value={year}
          onChange={setPicked}
        />
      )}
      <DiveTotals dives={chosen} />
      <Section title={t("depth")} gap={8}>
        <DepthChart dives={chosen} />
      </Section>
      <Section title={t("months")} gap={8}>
        <MonthChart dives={chosen} />
      </Section>
      {chosen.some(({ catches }) => catches.length > 0) && (
        <Section title={t("species")} gap={8}>
          <SpeciesChart dives={chosen} />
        </Section>
      )}
      <Section title={t("bests")}>
        <PersonalBests dives={chosen} />
      </Section>
    </Body>
  );
}
