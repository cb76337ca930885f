import { useCategoryChoices } from "@/forum/hooks/useCategories";
import Button from "@/ui/Button";
import DateField from "@/ui/DateField";
import Field from "@/ui/Field";
import Input from "@/ui/Input";
import SelectField from "@/ui/SelectField";
import Sheet from "@/ui/Sheet";
import ToggleRow from "@/ui/ToggleRow";
import { AUTHOR_MAX_LENGTH } from "@domain/forum/schemas";
import { startOfDay } from "date-fns/startOfDay";
import { subMonths } from "date-fns/subMonths";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export interface SearchFilters {
  /** 0 for all. */
  categoryId: number;
  author: string;
  /** Both days count. */
  days: { from: Date; to: Date } | null;
}

type Props = { filters: SearchFilters; onApply: (filters: SearchFilters) => void; onClose: () => void };

const lastMonth = () => ({ from: subMonths(new Date(), 1), to: new Date() });

export default function SearchFilterSheet({ filters, onApply, onClose }: Props) {
  const { t } = useTranslation("forum");
  const categories = useCategoryChoices();
  const [categoryId, setCategoryId] = useState(filters.categoryId);
  const [author, setAuthor] = useState(filters.author);
  const [days, setDays] = useState(filters.days);
  const backwards = days !== null && startOfDay(days.from) > days.to;

  function apply() {
    onApply({ categoryId, author: author.trim(), days });
    onClose();
  }

  return (
    <Sheet visible title={t("filters.title")} onClose={onClose}>
      <SelectField
        label={t("category")}
        choices={[{ value: 0, label: t("search.allCategories") }, ...categories]}
        value={categoryId}
        onChange={setCategoryId}
      />
      <Field label={t("search.author")}>
        <Input
          label={t("search.author")}
          placeholder={t("search.authorExample")}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={AUTHOR_MAX_LENGTH}
          value={author}
          onChangeText={setAuthor}
        />
      </Field>
      <ToggleRow
        title={t("search.dateRange")}
        value={days !== null}
        onChange={(on) => setDays(on ? lastMonth() : null)}
      />
      {days && (
        <>
          <DateField
            label={t("search.from")}
            mode="date"
            value={days.from}
            onChange={(from) => setDays({ ...days, from })}
          />
          <DateField
            label={t("search.to")}
            mode="date"
            value={days.to}
            onChange={(to) => setDays({ ...days, to })}
            error={backwards ? "before_first_day" : undefined}
          />
        </>
      )}
      <Button label={t("search.apply")} disabled={backwards} onPress={apply} />
    </Sheet>
  );
}
