import { useApi } from "@/hooks/useApi";
import ContactRow from "@/safety/components/ContactRow";
import ReachWarning from "@/safety/components/ReachWarning";
import TestAlertButton from "@/safety/components/TestAlertButton";
import Button from "@/ui/Button";
import Loaded from "@/ui/Loaded";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { safetyApi } from "@domain/safety/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function SetupContacts() {
  const { t } = useTranslation("safety", { keyPrefix: "contacts" });
  const contacts = useApi(safetyApi.contacts, {});
  const manage = (
    <Button look="plain" size="small" label={t("manage")} onPress={() => router.push("/contacts")} />
  );
  return (
    <>
      <Section title={t("title")} action={manage}>
        <Loaded query={contacts}>
          {({ items }) => (
            <>
              {items.length === 0 && <Text color="muted">{t("none")}</Text>}
              <ReachWarning contacts={items} />
              {items.map((contact) => (
                <ContactRow key={contact.id} contact={contact} />
              ))}
            </>
          )}
        </Loaded>
      </Section>
      {contacts.data?.items[0] && <TestAlertButton />}
    </>
  );
}
