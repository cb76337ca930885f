import SuspensionBanner from "@/account/components/SuspensionBanner";
import { useApi } from "@/hooks/useApi";
import { useMe } from "@/hooks/useMe";
import Allowance from "@/invitations/components/Allowance";
import InvitationRow from "@/invitations/components/InvitationRow";
import Standing from "@/points/components/Standing";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Loaded from "@/ui/Loaded";
import SeaPanel from "@/ui/SeaPanel";
import Section from "@/ui/Section";
import { useAction } from "@/ui/useAction";
import { invitationsApi } from "@domain/invitations/api";
import { useTranslation } from "react-i18next";

export default function InvitationList() {
  const { t } = useTranslation("invitations");
  const { suspendedUntil } = useMe();
  const invitations = useApi(invitationsApi.list, {});
  const create = useAction(invitationsApi.create, { refreshes: [invitationsApi.list] });

  return (
    <Loaded query={invitations}>
      {({ items, available }) => (
        <Body onRefresh={invitations.refetch}>
          <SuspensionBanner />
          <SeaPanel>
            <Standing />
          </SeaPanel>
          <Allowance available={available} />
          <Button
            label={t("create")}
            icon="add"
            disabled={available === 0 || suspendedUntil !== null}
            busy={create.busy}
            onPress={() => create.run({})}
          />
          {items.length > 0 && (
            <Section title={t("yours")}>
              {items.map((invitation) => (
                <InvitationRow key={invitation.code} {...invitation} />
              ))}
            </Section>
          )}
        </Body>
      )}
    </Loaded>
  );
}
