import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import MemberHead from "@/moderation/components/MemberHead";
import StaffLog from "@/moderation/components/StaffLog";
import { useStaffWrite } from "@/moderation/hooks/useStaffWrite";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Loaded from "@/ui/Loaded";
import Text from "@/ui/Text";
import { moderationApi, type MemberStanding } from "@domain/moderation/api";
import { outranks } from "@domain/moderation/powers";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function SuspensionControls({ member }: { member: MemberStanding }) {
  const { t } = useTranslation("moderation");
  const me = useMe();
  const formats = useFormats();
  const { write, busy } = useStaffWrite();
  const params = { userId: member.id };

  if (member.id === me.id) return null;
  if (!outranks(me, member)) return <Callout tone="muted" text={t("errors.outranked")} />;

  const suspend = () => router.push({ pathname: "/moderation/suspend", params });
  if (!member.suspendedUntil) {
    return <Button label={t("suspend.action")} icon="block" look="tinted" tone="alarm" onPress={suspend} />;
  }
  const lift = () =>
    write({ send: () => call(moderationApi.reinstate, { params }), done: t("did.member.reinstate") });
  return (
    <Callout
      tone="caution"
      icon="block"
      title={t("suspend.until", { end: formats.dayAndClock(member.suspendedUntil) })}
      text={member.suspensionReason ?? ""}
    >
      <Button label={t("suspend.lift")} size="small" tone="caution" busy={busy} onPress={lift} />
      <Button label={t("suspend.change")} size="small" tone="caution" look="plain" onPress={suspend} />
    </Callout>
  );
}

type Props = {
  userId: string;
  /** Further controls, such as an admin's. */
  children: (member: MemberStanding) => ReactNode;
};

export default function MemberRecord({ userId, children }: Props) {
  const { t } = useTranslation("moderation");
  const query = useApi(moderationApi.member, { params: { userId } });
  return (
    <Loaded query={query}>
      {(member) => (
        <StaffLog
          userId={userId}
          header={
            <View style={styles.header}>
              <MemberHead member={member} />
              <SuspensionControls member={member} />
              {children(member)}
              <Text role="heading" aria-level={2} variant="heading">
                {t("members.history")}
              </Text>
            </View>
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ header: { gap: 18 } });
