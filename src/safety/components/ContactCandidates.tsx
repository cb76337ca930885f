import { useApi } from "@/hooks/useApi";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import Avatar from "@/ui/Avatar";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import EmptyState from "@/ui/EmptyState";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { useAction } from "@/ui/useAction";
import type { MemberCard } from "@domain/account/member";
import { friendsApi } from "@domain/friends/api";
import { safetyApi } from "@domain/safety/api";
import { MAX_CONTACTS } from "@domain/safety/rules";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

const findFriends = () => router.push("/friends");

function Candidate({ friend }: { friend: MemberCard }) {
  const { t } = useTranslation("safety", { keyPrefix: "contacts" });
  const name = friend.username;
  const { run, busy } = useAction(safetyApi.addContact, {
    refreshes: [safetyApi.contacts, safetyApi.status],
    done: t("added", { name }),
  });
  const add = () => run({ params: { userId: friend.id } });
  return (
    <Row
      leading={<Avatar member={friend} />}
      title={name}
      controls={
        <Button
          look="tinted"
          size="small"
          label={t("addShort")}
          spoken={t("addNamed", { name })}
          busy={busy}
          onPress={add}
        />
      }
    />
  );
}

/** The friends who could still be made contacts. */
export default function ContactCandidates({ contacts }: { contacts: MemberCard[] }) {
  const { t } = useTranslation("safety", { keyPrefix: "contacts" });
  const friends = useApi(friendsApi.list, {});
  useLiveEvent("friends.changed", () => void friends.refetch());
  if (contacts.length >= MAX_CONTACTS)
    return <Callout tone="muted" text={t("full", { limit: MAX_CONTACTS })} />;

  return (
    <Loaded query={friends}>
      {({ items }) => {
        const accepted = items.filter(({ relation }) => relation === "friend");
        if (accepted.length === 0) {
          return (
            <EmptyState
              icon="people"
              text={t("noFriends")}
              action={{ label: t("findFriends"), onPress: findFriends }}
            />
          );
        }
        return (
          <Section title={t("fromFriends")}>
            {accepted
              .filter((friend) => !contacts.some(({ id }) => id === friend.id))
              .map((friend) => (
                <Candidate key={friend.id} friend={friend} />
              ))}
            <Row icon="search" title={t("findFriends")} onPress={findFriends} />
          </Section>
        );
      }}
    </Loaded>
  );
}
