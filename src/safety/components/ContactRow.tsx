import { useFormats } from "@/hooks/useFormats";
import { useServerNow } from "@/safety/hooks/useServerNow";
import Avatar from "@/ui/Avatar";
import Badge from "@/ui/Badge";
import Row from "@/ui/Row";
import Text from "@/ui/Text";
import type { EmergencyContact } from "@domain/safety/contacts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function Way({ works, label }: { works: boolean; label: string }) {
  return <Badge label={label} tone={works ? "safe" : "muted"} icon={works ? "check" : "close"} />;
}

/** A contact, and how an alert would really reach them. */
export default function ContactRow({
  contact,
  controls,
}: {
  contact: EmergencyContact;
  controls?: ReactNode;
}) {
  const { t } = useTranslation("safety", { keyPrefix: "reach" });
  const { ago } = useFormats();
  const now = useServerNow("minute");
  const { reachedByPush, emailConfirmed, lastSeenAt, testSentAt, testAnsweredAt } = contact;

  const reach = (
    <>
      <View style={styles.ways}>
        <Way works={reachedByPush} label={t(reachedByPush ? "push" : "noPush")} />
        <Way works={emailConfirmed} label={t(emailConfirmed ? "mail" : "unconfirmedMail")} />
      </View>
      <Text variant="small" color="muted">
        {t("lastSeen", { ago: ago(lastSeenAt, now) })}
      </Text>
      {testSentAt && (
        <Text variant="caption" color={testAnsweredAt ? "safe" : "caution"}>
          {t(testAnsweredAt ? "testAnswered" : "testWaiting", {
            ago: ago(testAnsweredAt ?? testSentAt, now),
          })}
        </Text>
      )}
    </>
  );
  return (
    <Row title={contact.username} leading={<Avatar member={contact} />} detail={reach} controls={controls} />
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginVertical: 2 },
});
