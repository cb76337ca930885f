import SignInForm from "@/account/components/SignInForm";
import SignedOutNotice from "@/safety/components/SignedOutNotice";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function SignInRoute() {
  const { t } = useTranslation("account");
  return (
    <Page title={t("signIn.title")}>
      <SignedOutNotice />
      <SignInForm />
    </Page>
  );
}
