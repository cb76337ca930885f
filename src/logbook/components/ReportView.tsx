import { totalsOf, type FileOutcome } from "@/logbook/batch";
import FileProblems from "@/logbook/components/FileProblems";
import FoundDives from "@/logbook/components/FoundDives";
import { isWorthRetrying } from "@/logbook/hooks/useImportFlow";
import { useFormats } from "@/hooks/useFormats";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import FigureTiles from "@/ui/FigureTiles";
import Footer from "@/ui/Footer";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

type Props = {
  /** Nothing is stored yet. */
  preview: boolean;
  outcomes: FileOutcome[];
  onConfirm: () => void;
  onRetry: () => void;
  onRestart: () => void;
};

export default function ReportView({ preview, outcomes, onConfirm, onRetry, onRestart }: Props) {
  const { t } = useTranslation(["logbook", "ui"]);
  const formats = useFormats();
  const { dives, skipped, problems } = totalsOf(outcomes, preview);
  const count = dives.length;

  return (
    <>
      <Body>
        {count === 0 ? (
          <Callout announce tone="muted" text={t("report.nothingNew")} />
        ) : preview ? (
          <Callout announce text={t(problems > 0 ? "report.checkWithProblems" : "report.check")} />
        ) : (
          <Callout announce tone="safe" title={t("report.added", { count })} text={t("report.openToEdit")} />
        )}
        <FigureTiles
          figures={[
            { label: t("report.fresh"), value: formats.number(count) },
            { label: t("report.known"), value: formats.number(skipped) },
            { label: t("report.problems"), value: formats.number(problems) },
          ]}
        />
        {outcomes.some(isWorthRetrying) && (
          <Button label={t("ui:retry")} icon="retry" look="tinted" tone="caution" onPress={onRetry} />
        )}
        {outcomes.map((outcome) => (
          <FileProblems key={outcome.file.uri} outcome={outcome} />
        ))}
        {count > 0 && <FoundDives dives={dives} stored={!preview} />}
      </Body>
      <Footer>
        {preview && count > 0 && <Button label={t("report.confirm", { count })} onPress={onConfirm} />}
        {!preview && <Button label={t("report.openLog")} onPress={() => router.dismissTo("/dives")} />}
        <Button label={t("report.otherFiles")} look="plain" size="small" onPress={onRestart} />
      </Footer>
    </>
  );
}
