import CategoryScreen from "@/forum/components/CategoryScreen";
import { useLocalSearchParams } from "expo-router";

export default function CategoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CategoryScreen categoryId={Number(id)} />;
}
