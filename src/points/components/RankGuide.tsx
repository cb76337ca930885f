import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/hooks/useLanguage";
import { useMe } from "@/hooks/useMe";
import { rankTone } from "@/points/components/RankBadge";
import { REASON_ICONS } from "@/points/reasonIcons";
import Badge from "@/ui/Badge";
import Body from "@/ui/Body";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { POINT_REASONS, pointsApi } from "@domain/points/api";
import { rankName } from "@domain/points/ranks";
import { useTranslation } from "react-i18next";

export default function RankGuide() {
  const { t } = useTranslation("points");
  const language = useLanguage();
  const { rankId } = useMe();
  const ranks = useApi(pointsApi.ranks, {});

  return (
    <Loaded query={ranks}>
      {({ items, pointValues }) => (
        <Body>
          <Section title={t("guide.ranks")}>
            {items.map((rank, position) => (
              <Row
                key={rank.id}
                icon="rank"
                tone={rankTone(position)}
                title={rankName(rank, language)}
                detail={[
                  t("points", { count: rank.minPoints }),
                  rank.invitesPerMonth > 0 && t("guide.invites", { count: rank.invitesPerMonth }),
                ]
                  .filter(Boolean)
                  .join(" · ")}
                value={rank.id === rankId && <Badge label={t("guide.yours")} tone="action" filled />}
              />
            ))}
          </Section>
          <Section title={t("guide.earning")}>
            {POINT_REASONS.map((reason) => (
              <Row
                key={reason}
                icon={REASON_ICONS[reason]}
                tone="safe"
                title={t(`earned.${reason}`)}
                value={<Text variant="heading" color="safe">{`+${pointValues[reason]}`}</Text>}
              />
            ))}
          </Section>
          <Text variant="small" color="muted">
            {t("guide.rules")}
          </Text>
        </Body>
      )}
    </Loaded>
  );
}
