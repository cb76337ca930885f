import TopicScreen from "@/forum/components/TopicScreen";
import { useLocalSearchParams } from "expo-router";

export default function TopicRoute() {
  const { id, post, position } = useLocalSearchParams<{ id: string; post?: string; position?: string }>();
  const linked = post ? { post } : { position: Number(position) || undefined };
  return <TopicScreen key={`${id} ${post}`} topicId={id} linked={linked} />;
}
