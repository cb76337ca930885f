import CategoryEditor from "@/admin/components/CategoryEditor";
import StaffPage from "@/moderation/components/StaffPage";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function CategoryEditorRoute() {
  const { t } = useTranslation("admin");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffPage needs="admin" title={t("categories.one")}>
      <CategoryEditor id={id} />
    </StaffPage>
  );
}
