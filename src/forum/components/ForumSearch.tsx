import SearchFilterSheet, { type SearchFilters } from "@/forum/components/SearchFilterSheet";
import SearchHitRow from "@/forum/components/SearchHitRow";
import { useCategoryName } from "@/forum/hooks/useCategories";
import { usePagedApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import IconButton from "@/ui/IconButton";
import Input from "@/ui/Input";
import PagedList from "@/ui/PagedList";
import { GUTTER } from "@/ui/theme";
import { forumApi } from "@domain/forum/api";
import { SEARCH_MAX_LENGTH } from "@domain/forum/schemas";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";

const TYPING_PAUSE_MS = 250;

export default function ForumSearch({ inCategory }: { inCategory: number }) {
  const { t } = useTranslation("forum");
  const formats = useFormats();
  const [typed, setTyped] = useState("");
  const [filters, setFilters] = useState<SearchFilters>({ categoryId: inCategory, author: "", days: null });
  const [choosing, setChoosing] = useState(false);
  const { categoryId, author, days } = filters;
  const category = useCategoryName(categoryId);

  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const query = {
    q,
    categoryId: categoryId || undefined,
    author,
    from: days ? startOfDay(days.from).toISOString() : undefined,
    to: days ? endOfDay(days.to).toISOString() : undefined,
  };
  const enabled = Boolean(q || author || days);
  const hits = usePagedApi(forumApi.search, { query }, { enabled });
  useRefreshOnReturn(forumApi.search);

  const removable = (label: string | null | undefined, cleared: Partial<SearchFilters>) =>
    label ? (
      <Button
        label={label}
        spoken={t("search.removeFilter", { label })}
        icon="close"
        look="tinted"
        size="small"
        onPress={() => setFilters({ ...filters, ...cleared })}
      />
    ) : null;

  return (
    <>
      <View style={styles.controls}>
        <Input
          label={t("search.field")}
          placeholder={t("search.field")}
          icon="search"
          inputMode="search"
          autoFocus
          autoCorrect={false}
          maxLength={SEARCH_MAX_LENGTH}
          value={typed}
          onChangeText={setTyped}
          trailing={
            <IconButton
              icon="filter"
              label={t("filters.title")}
              color="action"
              onPress={() => setChoosing(true)}
            />
          }
        />
        <View style={styles.filters}>
          {removable(category, { categoryId: 0 })}
          {removable(author, { author: "" })}
          {removable(days && `${formats.day(days.from)} – ${formats.day(days.to)}`, { days: null })}
        </View>
      </View>
      {enabled ? (
        <PagedList
          query={hits}
          renderItem={(hit) => <SearchHitRow hit={hit} />}
          empty={<EmptyState icon="search" tone="muted" text={t("search.nothing")} />}
        />
      ) : (
        <EmptyState icon="search" text={t("search.invite")} />
      )}
      {choosing && (
        <SearchFilterSheet filters={filters} onApply={setFilters} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 4 },
  filters: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
