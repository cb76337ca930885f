import { useSite } from "@/hooks/useSite";
import Banner from "@/privacy/components/Banner";
import Body from "@/ui/Body";
import type { IconName } from "@/ui/icons";
import Panel from "@/ui/Panel";
import Spinner from "@/ui/Spinner";
import Text from "@/ui/Text";
import { CONSENT_VERSIONS } from "@domain/account/member";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = { purpose: "privacy" | "rules"; icon: IconName; children: ReactNode };

/** The frame of a text that members agree to: its gist, its version and who stands behind it. */
export default function LegalText({ purpose, icon, children }: Props) {
  const { t } = useTranslation("privacy", { keyPrefix: "legal" });
  const { data: site, isFetching } = useSite();
  const withoutOperator = isFetching ? <Spinner /> : <Text>{t("operatorOffline")}</Text>;

  return (
    <Body>
      <Banner icon={icon} title={t(`${purpose}.headline`)} text={t(`${purpose}.lead`)}>
        <Text variant="caption" color="onSeaMuted">
          {t("version", { version: CONSENT_VERSIONS[purpose] })}
        </Text>
      </Banner>
      <Panel>
        <Text variant="caption" color="muted">
          {t(`${purpose}.operator`)}
        </Text>
        {site ? (
          <Text selectable>
            <Text variant="strong">{site.operator.name}</Text>
            {`\n${site.operator.contact}`}
          </Text>
        ) : (
          withoutOperator
        )}
      </Panel>
      {children}
    </Body>
  );
}
