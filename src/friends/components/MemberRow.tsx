import { useFriendActions } from "@/friends/hooks/useFriendActions";
import RankBadge from "@/points/components/RankBadge";
import Avatar from "@/ui/Avatar";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import Row from "@/ui/Row";
import type { RelatedMember } from "@domain/friends/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function MemberRow({ member }: { member: RelatedMember }) {
  const { t } = useTranslation("friends");
  const actions = useFriendActions(member);
  const named = (action: string) => t("withName", { action, name: member.username });
  const small = { size: "small", busy: actions.busy } as const;

  const controls = {
    self: null,
    none: (
      <Button
        {...small}
        look="tinted"
        icon="addPerson"
        label={t("addShort")}
        spoken={named(t("add"))}
        onPress={actions.request}
      />
    ),
    sent: (
      <Button
        {...small}
        look="tinted"
        tone="muted"
        label={t("cancel")}
        spoken={named(t("cancel"))}
        onPress={actions.dropRequest}
      />
    ),
    received: (
      <>
        <Button {...small} label={t("accept")} spoken={named(t("accept"))} onPress={actions.accept} />
        <IconButton
          icon="close"
          color="muted"
          fill="mutedTint"
          label={named(t("decline"))}
          onPress={actions.dropRequest}
        />
      </>
    ),
    friend: (
      <>
        <IconButton
          icon="chat"
          color="action"
          fill="actionTint"
          label={named(t("message"))}
          onPress={actions.message}
        />
        <IconButton icon="removePerson" color="muted" label={named(t("remove"))} onPress={actions.unfriend} />
      </>
    ),
    blocked: (
      <Button
        {...small}
        look="tinted"
        label={t("unblock")}
        spoken={named(t("unblock"))}
        onPress={actions.unblock}
      />
    ),
  };

  return (
    <Row
      leading={<Avatar member={member} size={44} />}
      title={member.username}
      detail={
        <View style={styles.rank}>
          <RankBadge rankId={member.rankId} />
        </View>
      }
      controls={controls[member.relation]}
      onPress={() => router.push(`/members/${member.id}`)}
    />
  );
}

const styles = StyleSheet.create({ rank: { flexDirection: "row" } });
