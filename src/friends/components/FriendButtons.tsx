import { useFriendActions } from "@/friends/hooks/useFriendActions";
import Button from "@/ui/Button";
import type { RelatedMember } from "@domain/friends/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** The next step with this member, for their profile. */
export default function FriendButtons({ member }: { member: RelatedMember }) {
  const { t } = useTranslation("friends");
  const actions = useFriendActions(member);
  if (member.relation === "self") return null;

  const main = { busy: actions.busy, style: styles.button };
  const second = { look: "tinted", tone: "muted", disabled: actions.busy, style: styles.button } as const;
  const buttons = {
    none: <Button {...main} icon="addPerson" label={t("add")} onPress={actions.request} />,
    sent: <Button {...second} label={t("cancel")} onPress={actions.dropRequest} />,
    received: (
      <>
        <Button {...main} icon="addPerson" label={t("accept")} onPress={actions.accept} />
        <Button {...second} label={t("decline")} onPress={actions.dropRequest} />
      </>
    ),
    friend: (
      <>
        <Button {...main} icon="chat" label={t("message")} onPress={actions.message} />
        <Button {...second} label={t("remove")} onPress={actions.unfriend} />
      </>
    ),
    blocked: <Button {...second} label={t("unblock")} onPress={actions.unblock} />,
  };
  return <View style={styles.buttons}>{buttons[member.relation]}</View>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 14 },
});
