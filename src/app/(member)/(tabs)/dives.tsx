import AddDiveButton from "@/dives/components/AddDiveButton";
import DiveList from "@/dives/components/DiveList";
import DiveLogActions from "@/dives/components/DiveLogActions";
import WithDives from "@/dives/components/WithDives";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function DiveLogRoute() {
  const { t } = useTranslation("shell");
  return (
    <Page tab title={t("tabs.dives")} actions={<DiveLogActions />}>
      <WithDives meanwhile={<AddDiveButton />}>{(dives) => <DiveList dives={dives} />}</WithDives>
    </Page>
  );
}
