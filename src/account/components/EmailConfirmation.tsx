import { exchange } from "@/api/transport";
import EmptyState from "@/ui/EmptyState";
import Loaded from "@/ui/Loaded";
import { accountApi } from "@domain/account/api";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function EmailConfirmation(body: { userId: string; proof: string }) {
  const { t } = useTranslation("account");
  const confirmation = useQuery({
    queryKey: [accountApi.confirmEmail.path, body],
    queryFn: () => exchange(accountApi.confirmEmail, { body }).then(() => true),
    staleTime: Infinity,
  });
  return (
    <Loaded query={confirmation}>
      {() => (
        <EmptyState
          icon="checkCircle"
          tone="safe"
          text={t("confirm.done")}
          action={{ label: t("confirm.openApp"), onPress: () => router.replace("/") }}
        />
      )}
    </Loaded>
  );
}
