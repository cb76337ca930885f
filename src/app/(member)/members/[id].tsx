import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useLocalSearchParams } from "expo-router";

function MemberRoute({ MemberProfile }: LaterParts) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberProfile userId={id} />;
}

export default loadedLater(MemberRoute);
