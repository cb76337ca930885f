import { call } from "@/api/call";
import { useMe } from "@/hooks/useMe";
import { useStaffWrite } from "@/moderation/hooks/useStaffWrite";
import Chips from "@/ui/Chips";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { ROLES, type MemberCard, type Role } from "@domain/account/member";
import { adminApi } from "@domain/admin/api";
import { mayModerate } from "@domain/moderation/powers";
import { useTranslation } from "react-i18next";

export default function RolePicker({ member }: { member: MemberCard }) {
  const { t } = useTranslation(["admin", "moderation", "ui"]);
  const me = useMe();
  const { write } = useStaffWrite();
  if (me.role !== "admin" || !mayModerate(me, member)) return null;

  const steppingDown = member.id === me.id;
  const choose = (role: Role) =>
    write({
      question: {
        title: t(`roles.question.${role}`, { name: member.username }),
        text: t(steppingDown ? "roles.stepDown" : `roles.powers.${role}`),
        confirm: t("roles.confirm"),
        tone: steppingDown ? "alarm" : "action",
      },
      send: () => call(adminApi.setRole, { params: { userId: member.id }, body: { role } }),
      done: t("moderation:did.member.role"),
    });

  return (
    <Section title={t("roles.one")} gap={8}>
      <Chips
        label={t("roles.one")}
        choices={ROLES.map((value) => ({ value, label: t(`ui:roles.${value}`) }))}
        value={member.role}
        onChange={(role) => role !== member.role && choose(role)}
      />
      <Text variant="small" color="muted">
        {t(`roles.powers.${member.role}`)}
      </Text>
    </Section>
  );
}
