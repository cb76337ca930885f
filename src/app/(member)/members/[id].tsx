import MemberProfile from "@/profile/components/MemberProfile";
import { useLocalSearchParams } from "expo-router";

export default function MemberRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberProfile userId={id} />;
}
