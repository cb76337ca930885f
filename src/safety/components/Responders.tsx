import { useWhen } from "@/safety/hooks/useWhen";
import Avatar from "@/ui/Avatar";
import Icon from "@/ui/Icon";
import Row from "@/ui/Row";
import type { SessionContact, SessionOutline } from "@domain/safety/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** A session's contacts and, after an alert, what each has done about it. */
export default function Responders({ session }: { session: SessionOutline }) {
  const { t } = useTranslation(["safety", "ui"]);
  const when = useWhen();

  function progressOf({ openedAt, onItAt, called112At, steppedDown }: SessionContact): string {
    if (!session.alertedAt) return t(steppedDown ? "responders.steppedDown" : "responders.standingBy");
    const done = [
      onItAt && t("responders.onIt", { time: when(onItAt) }),
      called112At && t("responders.called112", { time: when(called112At) }),
    ].filter(Boolean);
    if (done.length > 0) return done.join("\n");
    return openedAt ? t("responders.opened", { time: when(openedAt) }) : t("responders.notOpened");
  }

  return (
    <View>
      {session.contacts.map((contact) => (
        <Row
          key={contact.id}
          leading={<Avatar member={contact.member} />}
          title={contact.member?.username ?? t("ui:deletedMember")}
          detail={progressOf(contact)}
          value={(contact.onItAt ?? contact.called112At) ? <Icon name="checkCircle" color="safe" /> : null}
        />
      ))}
    </View>
  );
}
