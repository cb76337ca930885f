import ProfileForm from "@/profile/components/ProfileForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function EditProfileRoute() {
  const { t } = useTranslation("profile");
  return (
    <Page title={t("edit.title")}>
      <ProfileForm />
    </Page>
  );
}
