import { dotted, useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import { siteClock } from "@domain/dives/localTime";
import type { DiveFields } from "@domain/dives/schemas";
import { escapeMarkup } from "@domain/forum/markup";
import { useTranslation } from "react-i18next";

const SHARED = [
  "maxDepthM",
  "durationMin",
  "waterTempC",
  "visibilityM",
  "descentCount",
  "longestDescentS",
] as const;

/** A dive as a topic. A spot is a secret, so the place and the pin stay out, as do the notes, which could name it. */
export function useDivePost(dive: DiveFields | undefined) {
  const { t } = useTranslation(["forum", "dives"]);
  const formats = useFormats();
  const words = useDiveWords();
  if (!dive) return undefined;

  const values = words.figures(dive);
  const figures = SHARED.filter((name) => values[name]).map((name) => ({
    label: t(`dives:fields.${name}`),
    value: values[name],
  }));
  const catches = dive.catches.map((caught) => dotted(words.counted(caught), words.size(caught)));
  const lines = [
    ...figures.map(({ label, value }) => `- ${label}: **${value}**`),
    ...(catches.length > 0 ? ["", `**${t("dives:fields.catches")}**`] : []),
    ...catches.map((line) => `- ${escapeMarkup(line)}`),
  ];
  const title = t("share.topicTitle", {
    day: formats.fullDay(siteClock(dive.date)),
    depth: values.maxDepthM,
  });
  return { figures, catches, writing: { title, body: lines.join("\n") } };
}
