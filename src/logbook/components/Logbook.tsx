import ExportSection from "@/logbook/components/ExportSection";
import ImportSection from "@/logbook/components/ImportSection";
import ReportView from "@/logbook/components/ReportView";
import SendingView from "@/logbook/components/SendingView";
import { useImportFlow } from "@/logbook/hooks/useImportFlow";
import Body from "@/ui/Body";
import Divider from "@/ui/Divider";

export default function Logbook() {
  const { step, pick, confirm, retry, restart } = useImportFlow();

  if (step.stage === "sending") return <SendingView {...step} onStop={restart} />;
  if (step.stage === "report") {
    return (
      <ReportView
        {...step}
        onConfirm={() => confirm(step.outcomes)}
        onRetry={() => retry(step.outcomes, step.preview)}
        onRestart={restart}
      />
    );
  }
  return (
    <Body>
      <ImportSection onPick={pick} />
      <Divider />
      <ExportSection />
    </Body>
  );
}
