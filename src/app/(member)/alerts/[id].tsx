import AlertView from "@/safety/components/AlertView";
import { useLocalSearchParams } from "expo-router";

export default function AlertRoute() {
  const { id, raised } = useLocalSearchParams<{ id: string; raised?: string }>();
  return <AlertView key={id} sessionId={id} raised={Boolean(raised)} />;
}
