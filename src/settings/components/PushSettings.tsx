import { useMe } from "@/hooks/useMe";
import Badge from "@/ui/Badge";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import ToggleRow from "@/ui/ToggleRow";
import { useAction } from "@/ui/useAction";
import { accountApi } from "@domain/account/api";
import { OPTIONAL_PUSHES, type OptionalPush } from "@domain/account/member";
import { useState } from "react";
import { useTranslation } from "react-i18next";

const PUSH_ICONS = { messages: "chat", replies: "reply", friends: "people", support: "help" } as const;

export default function PushSettings() {
  const { t } = useTranslation("settings");
  const me = useMe();
  const change = useAction(accountApi.changeMe, { refreshes: [accountApi.me] });
  const [wished, setWished] = useState(me.mutedPushes);
  const muted = change.busy ? wished : me.mutedPushes;

  const setPush = (push: OptionalPush, wanted: boolean) => {
    const mutedPushes = OPTIONAL_PUSHES.filter((each) => (each === push ? !wanted : muted.includes(each)));
    setWished(mutedPushes);
    change.run({ body: { mutedPushes } });
  };

  return (
    <Section title={t("notifications")}>
      <Row
        icon="lifebuoy"
        tone="safe"
        title={t("pushes.safety")}
        value={<Badge icon="lock" tone="safe" label={t("pushes.alwaysOn")} />}
      />
      {OPTIONAL_PUSHES.map((push) => (
        <ToggleRow
          key={push}
          icon={PUSH_ICONS[push]}
          title={t(`pushes.${push}`)}
          value={!muted.includes(push)}
          onChange={(wanted) => setPush(push, wanted)}
        />
      ))}
    </Section>
  );
}
