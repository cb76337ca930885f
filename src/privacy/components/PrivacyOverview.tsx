import { useApi } from "@/hooks/useApi";
import { useMe } from "@/hooks/useMe";
import Banner from "@/privacy/components/Banner";
import Consents from "@/privacy/components/Consents";
import Holdings from "@/privacy/components/Holdings";
import Body from "@/ui/Body";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { privacyApi } from "@domain/privacy/api";
import { CANCEL_DAYS } from "@domain/privacy/schemas";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function PrivacyOverview() {
  const { t } = useTranslation("privacy");
  const { email, emailConfirmed } = useMe();
  const query = useApi(privacyApi.overview, {});

  return (
    <Body onRefresh={query.refetch}>
      <Banner icon="shield" title={t("legal.privacy.headline")} text={t("overview.lead")} />
      <Section title={t("overview.account")}>
        <Row
          icon="download"
          title={t("export.title")}
          detail={t("overview.exportHint")}
          onPress={() => router.push("/privacy/export")}
        />
        <Row
          icon="mail"
          title={t("email.title")}
          detail={emailConfirmed ? email : t("email.unconfirmed", { email })}
          onPress={() => router.push("/privacy/email")}
        />
        <Row icon="key" title={t("password.title")} onPress={() => router.push("/privacy/password")} />
        <Row
          icon="delete"
          tone="alarm"
          title={t("deletion.title")}
          detail={t("deletion.grace.title", { days: CANCEL_DAYS })}
          onPress={() => router.push("/privacy/delete")}
        />
      </Section>
      <Loaded query={query}>
        {(overview) => (
          <>
            <Holdings {...overview} />
            <Consents consents={overview.consents} />
          </>
        )}
      </Loaded>
    </Body>
  );
}
