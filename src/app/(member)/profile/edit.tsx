import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function EditProfileRoute({ ProfileForm }: LaterParts) {
  const { t } = useTranslation("profile");
  return (
    <Page title={t("edit.title")}>
      <ProfileForm />
    </Page>
  );
}

export default loadedLater(EditProfileRoute);
