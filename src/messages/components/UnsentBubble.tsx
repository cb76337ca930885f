import { ApiError } from "@/api/ApiError";
import { useErrorText } from "@/hooks/useErrorText";
import Bubble from "@/messages/components/Bubble";
import { useCopyAction } from "@/messages/hooks/useCopyAction";
import { dropUnsent, retryUnsent, type Unsent } from "@/messages/unsent";
import Button from "@/ui/Button";
import { askFirst, offerActions } from "@/ui/dialogs";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function UnsentBubble({ message, endsRun }: { message: Unsent; endsRun: boolean }) {
  const { t } = useTranslation(["messages", "ui"]);
  const errorText = useErrorText();
  const { id, body, media, sentAt, failure } = message;
  const copy = useCopyAction(body);
  const shape = { body, media, sentAt, endsRun };

  async function discard(): Promise<void> {
    if (await askFirst({ title: t("menu.discardQuestion"), confirm: t("ui:delete"), tone: "alarm" }))
      dropUnsent(id);
  }

  function showMenu(): void {
    offerActions(t("state.failed"), [
      copy,
      { label: t("menu.discard"), icon: "delete", tone: "alarm", onPress: () => void discard() },
    ]);
  }

  if (!failure) return <Bubble {...shape} state="sending" />;
  // The offline banner gives that cause, for as long as it holds.
  const cause =
    failure !== "offline" && failure !== "interrupted" && errorText.ofFailure(new ApiError(failure));
  return (
    <>
      <Bubble {...shape} state="failed" onMenu={showMenu} />
      <View style={styles.failure}>
        <Text role="alert" variant="small" color="caution" style={styles.cause}>
          {cause ? t("notSentBecause", { cause }) : t("state.failed")}
        </Text>
        <Button
          label={t("ui:retry")}
          icon="retry"
          look="plain"
          size="small"
          onPress={() => retryUnsent(id)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: "row", alignItems: "center", paddingTop: 2 },
  cause: { flex: 1, textAlign: "right" },
});
