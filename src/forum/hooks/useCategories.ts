import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/hooks/useLanguage";
import type { Choice } from "@/ui/Chips";
import { forumApi } from "@domain/forum/api";
import { categoryName } from "@domain/forum/records";

/** Many rows name a category, and none of them should fetch the list again. */
export function useCategories() {
  return useApi(forumApi.categories, {}, { staleTime: 60_000 });
}

export function useCategoryChoices(): Choice<number>[] {
  const language = useLanguage();
  const categories = useCategories().data?.items ?? [];
  return categories.map((category) => ({ value: category.id, label: categoryName(category, language) }));
}

export function useCategoryName(categoryId: number | undefined): string | undefined {
  return useCategoryChoices().find(({ value }) => value === categoryId)?.label;
}
