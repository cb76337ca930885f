import CategoryIconPicker from "@/admin/components/CategoryIconPicker";
import EntryFrame from "@/admin/components/EntryFrame";
import { useEntryForm } from "@/admin/hooks/useEntryForm";
import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import Callout from "@/ui/Callout";
import Loaded from "@/ui/Loaded";
import TextField from "@/ui/TextField";
import { adminApi } from "@domain/admin/api";
import { categoryFields, type CategoryFields } from "@domain/admin/schemas";
import { forumApi } from "@domain/forum/api";
import type { Category } from "@domain/forum/records";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

const BLANK: CategoryFields = { name: "", nameTr: "", description: "", descriptionTr: "", icon: "forum" };

function CategoryForm({ category }: { category?: Category }) {
  const { t } = useTranslation(["admin", "moderation", "ui"]);
  const { control, remove, ...saving } = useEntryForm({
    schema: categoryFields,
    defaults: category ?? BLANK,
    save: (body) =>
      category
        ? call(adminApi.changeCategory, { params: { id: category.id }, body })
        : call(adminApi.addCategory, { body }),
  });
  const { value, onChange } = useController({ control, name: "icon" }).field;
  const removeCategory = ({ id }: Category) =>
    remove(
      { title: t("categories.removeQuestion"), confirm: t("ui:remove") },
      () => call(adminApi.removeCategory, { params: { id } }),
      t("moderation:did.category.remove"),
    );

  return (
    <EntryFrame
      saving={saving}
      removal={
        category?.topicCount === 0
          ? { label: t("categories.remove"), onPress: () => removeCategory(category) }
          : undefined
      }
    >
      <TextField control={control} name="nameTr" label={t("nameTr")} />
      <TextField control={control} name="descriptionTr" label={t("categories.descriptionTr")} multiline />
      <TextField control={control} name="name" label={t("nameEn")} />
      <TextField control={control} name="description" label={t("categories.descriptionEn")} multiline />
      <CategoryIconPicker value={value} onChange={onChange} />
      {category?.topicCount ? <Callout tone="muted" text={t("errors.category_in_use")} /> : null}
    </EntryFrame>
  );
}

/** An id that no category has, such as "new", adds one. */
export default function CategoryEditor({ id }: { id: string }) {
  const query = useApi(forumApi.categories, {});
  return (
    <Loaded query={query}>
      {({ items }) => <CategoryForm category={items.find((category) => category.id === Number(id))} />}
    </Loaded>
  );
}
