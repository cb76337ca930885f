import { useMe } from "@/hooks/useMe";
import EmptyState from "@/ui/EmptyState";
import { goBack } from "@/ui/goBack";
import Page from "@/ui/Page";
import { hasRole, type Role } from "@domain/account/member";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

/** A page that closes as soon as the member no longer holds the role. */
export default function StaffPage({ needs, ...page }: ComponentProps<typeof Page> & { needs: Role }) {
  const { t } = useTranslation();
  const me = useMe();
  if (hasRole(me.role, needs)) return <Page {...page} />;
  return (
    <Page title={page.title}>
      <EmptyState icon="lock" text={t("errors.forbidden")} action={{ label: t("goBack"), onPress: goBack }} />
    </Page>
  );
}
