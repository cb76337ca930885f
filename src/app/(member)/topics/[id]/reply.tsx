import ReplyForm from "@/forum/components/ReplyForm";
import ReplyTitle from "@/forum/components/ReplyTitle";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";

export default function ReplyRoute() {
  const { id, quote } = useLocalSearchParams<{ id: string; quote?: string }>();
  return (
    <Page title={<ReplyTitle topicId={id} />}>
      <ReplyForm topicId={id} quote={quote} />
    </Page>
  );
}
