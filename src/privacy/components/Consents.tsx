import { useFormats } from "@/hooks/useFormats";
import Button from "@/ui/Button";
import { askFirst } from "@/ui/dialogs";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { useAction } from "@/ui/useAction";
import { accountApi } from "@domain/account/api";
import type { ConsentPurpose } from "@domain/account/member";
import { privacyApi, type Consent } from "@domain/privacy/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function Consents({ consents }: { consents: Consent[] }) {
  const { t } = useTranslation("privacy");
  const formats = useFormats();
  const withdrawal = useAction(accountApi.changeMe, {
    refreshes: [accountApi.me, privacyApi.overview],
    done: t("consents.erased"),
  });
  const hasHealthConsent = consents.some(({ purpose, withdrawnAt }) => purpose === "health" && !withdrawnAt);

  function recordOf(wanted: ConsentPurpose): string {
    const consent = consents.find(({ purpose }) => purpose === wanted);
    if (!consent) return t("consents.notGiven");
    if (consent.withdrawnAt)
      return t("consents.withdrawn", { time: formats.dayAndClock(consent.withdrawnAt) });
    return t("consents.given", { time: formats.dayAndClock(consent.givenAt), version: consent.version });
  }

  async function withdraw(): Promise<void> {
    const agreed = await askFirst({
      title: t("consents.question"),
      text: t("consents.questionText"),
      confirm: t("consents.confirm"),
      tone: "alarm",
    });
    if (agreed) withdrawal.run({ body: { healthConsent: false } });
  }

  return (
    <Section title={t("consents.title")}>
      {(["privacy", "rules"] as const).map((purpose) => (
        <Row
          key={purpose}
          icon="check"
          tone="safe"
          title={t(`legal.${purpose}.title`)}
          detail={recordOf(purpose)}
          onPress={() => router.push(`/legal/${purpose}`)}
        />
      ))}
      <Row
        icon={hasHealthConsent ? "check" : "remove"}
        tone={hasHealthConsent ? "safe" : "muted"}
        title={t("consents.health")}
        detail={recordOf("health")}
        controls={
          hasHealthConsent && (
            <Button
              label={t("consents.withdraw")}
              look="tinted"
              size="small"
              busy={withdrawal.busy}
              onPress={withdraw}
            />
          )
        }
      />
    </Section>
  );
}
