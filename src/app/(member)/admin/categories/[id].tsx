import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function CategoryEditorRoute({ CategoryEditor }: LaterParts) {
  const { t } = useTranslation("admin");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffPage needs="admin" title={t("categories.one")}>
      <CategoryEditor id={id} />
    </StaffPage>
  );
}

export default loadedLater(CategoryEditorRoute);
