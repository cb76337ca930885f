import { call } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { useMe } from "@/hooks/useMe";
import type { PickedMedia } from "@/media/items";
import { pickMedia } from "@/media/pickMedia";
import { uploadMedia } from "@/media/uploadMedia";
import Avatar from "@/ui/Avatar";
import Button from "@/ui/Button";
import { askFirst } from "@/ui/dialogs";
import Failure from "@/ui/Failure";
import { accountApi } from "@domain/account/api";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** A new photo is saved as soon as it is picked. */
export default function AvatarField() {
  const { t } = useTranslation("profile", { keyPrefix: "edit" });
  const me = useMe();
  const change = useMutation({
    async mutationFn(photo: PickedMedia | null) {
      const avatarId = photo && (await uploadMedia(photo)).id;
      await call(accountApi.changeMe, { body: { avatarId } });
      await refresh(accountApi.me);
    },
  });

  const choose = () => pickMedia({ max: 1, photosOnly: true }, ([photo]) => photo && change.mutate(photo));
  const remove = async () => {
    if (await askFirst({ title: t("removeQuestion"), confirm: t("removePhoto"), tone: "alarm" }))
      change.mutate(null);
  };

  return (
    <>
      <View style={styles.field}>
        <Avatar member={me} size={96} />
        {!me.suspendedUntil && (
          <View style={styles.buttons}>
            <Button
              label={t("choosePhoto")}
              icon="camera"
              look="tinted"
              size="small"
              busy={change.isPending}
              onPress={choose}
            />
            {me.avatarUrl !== null && (
              <Button label={t("removePhoto")} look="plain" tone="muted" size="small" onPress={remove} />
            )}
          </View>
        )}
      </View>
      <Failure error={change.error} onRetry={() => change.mutate(change.variables ?? null)} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", gap: 12 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 4 },
});
