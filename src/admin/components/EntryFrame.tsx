import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = {
  saving: { submit: () => void; busy: boolean; failure: unknown };
  /** Left out where the entry is new, or cannot be removed. */
  removal?: { label: string; onPress: () => void };
  children: ReactNode;
};

export default function EntryFrame({ saving, removal, children }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Body>
        {children}
        {removal && <Button {...removal} icon="delete" look="plain" tone="alarm" />}
      </Body>
      <Footer>
        <Failure error={saving.failure} />
        <Button label={t("save")} busy={saving.busy} onPress={saving.submit} />
      </Footer>
    </>
  );
}
