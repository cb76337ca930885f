import { useFormats } from "@/hooks/useFormats";
import TicketStatusBadge from "@/support/components/TicketStatusBadge";
import Avatar from "@/ui/Avatar";
import Panel from "@/ui/Panel";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import type { Ticket } from "@domain/support/api";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function Letter({ face, from, at, text }: { face: ReactNode; from: string; at: string; text: string }) {
  const formats = useFormats();
  return (
    <Panel>
      <View style={styles.sender}>
        {face}
        <View style={styles.name}>
          <Text variant="label">{from}</Text>
          <Text variant="small" color="muted">
            {formats.dayAndClock(at)}
          </Text>
        </View>
      </View>
      <Text selectable>{text}</Text>
    </Panel>
  );
}

/** A ticket and its answer, as both its author and an admin read them. */
export default function TicketThread({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation(["support", "ui"]);
  const { author, answer, answeredAt } = ticket;
  return (
    <>
      <View style={styles.head}>
        <TicketStatusBadge status={ticket.status} />
        <Text role="heading" aria-level={2} variant="title" style={styles.subject}>
          {ticket.subject}
        </Text>
      </View>
      <Letter
        face={<Avatar member={author} />}
        from={author?.username ?? t("ui:deletedMember")}
        at={ticket.createdAt}
        text={ticket.body}
      />
      {answer && answeredAt ? (
        <Letter face={<RoundIcon name="lifebuoy" />} from={t("team")} at={answeredAt} text={answer} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "flex-start", gap: 8 },
  subject: { alignSelf: "stretch" },
  sender: { flexDirection: "row", alignItems: "center", gap: 10 },
  name: { flex: 1 },
});
