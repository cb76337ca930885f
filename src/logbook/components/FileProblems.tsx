import { ApiError } from "@/api/ApiError";
import { useErrorText } from "@/hooks/useErrorText";
import type { FileOutcome } from "@/logbook/batch";
import Button from "@/ui/Button";
import Icon from "@/ui/Icon";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import type { ImportProblem, RefusalDetails } from "@domain/logbook/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const SHOWN_AT_FIRST = 4;

function useRemarks({ report, error }: FileOutcome): { where: string; why: string }[] {
  const { t } = useTranslation("logbook");
  const errorText = useErrorText();

  function locate({ file, row, column, value }: Partial<ImportProblem>): string {
    // Outside a cell, the value is a sport or a field, which has a name in the member's language.
    const named =
      value && (column ? `“${value}”` : t(`causes.${value}`, { defaultValue: value.replaceAll("_", " ") }));
    return [file, row && t("report.row", { row }), column, named].filter(Boolean).join(" · ");
  }

  if (!report) {
    const details = error instanceof ApiError ? (error.details as RefusalDetails | undefined) : undefined;
    return [{ where: locate(details ?? {}), why: errorText.ofFailure(error) }];
  }
  const { problems, problemCount, ignoredColumns } = report;
  const unlisted = problemCount - problems.length;
  return [
    ...(ignoredColumns.length > 0
      ? [{ where: ignoredColumns.join(", "), why: t("report.ignored", { count: ignoredColumns.length }) }]
      : []),
    ...problems.map((problem) => ({ where: locate(problem), why: errorText.ofField(problem.code) })),
    ...(unlisted > 0 ? [{ where: "", why: t("report.more", { count: unlisted }) }] : []),
  ];
}

/** What is wrong with one file, row by row. Nothing for a sound file. */
export default function FileProblems({ outcome }: { outcome: FileOutcome }) {
  const { t } = useTranslation("logbook");
  const styles = useSheet();
  const remarks = useRemarks(outcome);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (remarks.length === 0) return null;

  return (
    <Panel style={styles.panel}>
      <View style={styles.head}>
        <Icon name="warning" color="caution" />
        <Text variant="strong" color="caution" numberOfLines={2} style={styles.name}>
          {outcome.file.name}
        </Text>
      </View>
      {remarks.slice(0, shown).map(({ where, why }, index) => (
        <View key={index}>
          {where ? <Text variant="label">{where}</Text> : null}
          <Text variant="small">{why}</Text>
        </View>
      ))}
      {remarks.length > shown && (
        <Button
          label={t("report.showAll")}
          look="plain"
          tone="caution"
          size="small"
          onPress={() => setShown(Infinity)}
        />
      )}
    </Panel>
  );
}

const useSheet = themedSheet((colors) => ({
  panel: { backgroundColor: colors.cautionTint },
  head: { flexDirection: "row", gap: 8 },
  name: { flex: 1 },
}));
