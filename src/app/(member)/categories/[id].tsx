import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useLocalSearchParams } from "expo-router";

function CategoryRoute({ CategoryScreen }: LaterParts) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CategoryScreen categoryId={Number(id)} />;
}

export default loadedLater(CategoryRoute);
