import ContactRow from "@/safety/components/ContactRow";
import ReachWarning from "@/safety/components/ReachWarning";
import TestAlertButton from "@/safety/components/TestAlertButton";
import Badge from "@/ui/Badge";
import { askFirst } from "@/ui/dialogs";
import IconButton from "@/ui/IconButton";
import Section from "@/ui/Section";
import { useAction } from "@/ui/useAction";
import { safetyApi } from "@domain/safety/api";
import type { EmergencyContact } from "@domain/safety/contacts";
import { MAX_CONTACTS } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";

export default function ChosenContacts({ contacts }: { contacts: EmergencyContact[] }) {
  const { t } = useTranslation("safety", { keyPrefix: "contacts" });
  const removal = useAction(safetyApi.removeContact, { refreshes: [safetyApi.contacts, safetyApi.status] });

  async function remove({ id, username: name }: EmergencyContact): Promise<void> {
    const question = {
      title: t("removeQuestion", { name }),
      text: t("removeText"),
      confirm: t("removeConfirm"),
    };
    if (await askFirst({ ...question, tone: "alarm" })) removal.run({ params: { userId: id } });
  }

  return (
    <>
      <ReachWarning contacts={contacts} />
      <Section
        title={t("mine")}
        action={<Badge label={t("count", { chosen: contacts.length, limit: MAX_CONTACTS })} />}
      >
        {contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            controls={
              <IconButton
                icon="removePerson"
                color="muted"
                label={t("remove", { name: contact.username })}
                onPress={() => remove(contact)}
              />
            }
          />
        ))}
      </Section>
      <TestAlertButton />
    </>
  );
}
