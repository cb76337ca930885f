import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useLocalSearchParams } from "expo-router";

function TopicRoute({ TopicScreen }: LaterParts) {
  const { id, post, position } = useLocalSearchParams<{ id: string; post?: string; position?: string }>();
  const linked = post ? { post } : { position: Number(position) || undefined };
  return <TopicScreen key={`${id} ${post}`} topicId={id} linked={linked} />;
}

export default loadedLater(TopicRoute);
