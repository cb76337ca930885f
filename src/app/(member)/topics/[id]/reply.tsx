<<<<<<< Updated upstream
import ReplyForm from "@/forum/components/ReplyForm";
import ReplyTitle from "@/forum/components/ReplyTitle";
=======
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
>>>>>>> Stashed changes
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";

<<<<<<< Updated upstream
export default function ReplyRoute() {
=======
function ReplyRoute({ ReplyForm }: LaterParts) {
  const { t } = useTranslation("forum");
>>>>>>> Stashed changes
  const { id, quote } = useLocalSearchParams<{ id: string; quote?: string }>();
  return (
    <Page title={<ReplyTitle topicId={id} />}>
      <ReplyForm topicId={id} quote={quote} />
    </Page>
  );
}

export default loadedLater(ReplyRoute);
