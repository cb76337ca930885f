import { dotted, useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import Button from "@/ui/Button";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { siteClock, siteTime } from "@domain/dives/localTime";
import type { ImportReport } from "@domain/logbook/api";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

const SHOWN_AT_A_TIME = 30;

export default function FoundDives({ dives, stored }: { dives: ImportReport["items"]; stored: boolean }) {
  const { t } = useTranslation("logbook");
  const formats = useFormats();
  const words = useDiveWords();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);

  return (
    <Section title={t("report.fresh")}>
      {dives.slice(0, shown).map((dive) => {
        const { id, date, durationMin, maxDepthM, descentCount, catches, hasProfile } = dive;
        const when = dotted(
          `${formats.day(siteClock(date))}, ${siteTime(date)}`,
          formats.minutes(durationMin),
        );
        const what =
          catches.map(words.counted).join(", ") || (descentCount && t("descents", { count: descentCount }));
        return (
          <Row
            key={id}
            icon={hasProfile ? "watch" : "waves"}
            title={words.place(dive)}
            detail={what ? `${when}\n${what}` : when}
            value={<Text variant="heading">{words.amount(maxDepthM, "m")}</Text>}
            onPress={stored ? () => router.push(`/dives/${id}`) : undefined}
          />
        );
      })}
      {dives.length > shown && (
        <Button
          label={t("report.more", { count: dives.length - shown })}
          look="plain"
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
