import { useApi } from "@/hooks/useApi";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import ChosenContacts from "@/safety/components/ChosenContacts";
import ContactCandidates from "@/safety/components/ContactCandidates";
import WatchedDivers from "@/safety/components/WatchedDivers";
import { refreshSafety } from "@/safety/hooks/useStatusUpkeep";
import Body from "@/ui/Body";
import Loaded from "@/ui/Loaded";
import Text from "@/ui/Text";
import { friendsApi } from "@domain/friends/api";
import { safetyApi } from "@domain/safety/api";
import { MAX_CONTACTS } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";

export default function EmergencyContacts() {
  const { t } = useTranslation("safety");
  const contacts = useApi(safetyApi.contacts, {});
  useRefreshOnReturn(safetyApi.contacts, safetyApi.watchedDivers, friendsApi.list);
  return (
    <Loaded query={contacts}>
      {({ items }) => (
        <Body onRefresh={refreshSafety}>
          <Text color="muted">{t("contacts.intro", { limit: MAX_CONTACTS })}</Text>
          {items.length > 0 && <ChosenContacts contacts={items} />}
          <ContactCandidates contacts={items} />
          <WatchedDivers />
        </Body>
      )}
    </Loaded>
  );
}
