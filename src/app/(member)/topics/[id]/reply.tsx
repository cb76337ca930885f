import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";

function ReplyRoute({ ReplyForm, ReplyTitle }: LaterParts) {
  const { id, quote } = useLocalSearchParams<{ id: string; quote?: string }>();
  return (
    <Page title={<ReplyTitle topicId={id} />}>
      <ReplyForm topicId={id} quote={quote} />
    </Page>
  );
}

export default loadedLater(ReplyRoute);
