import { usePagedApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import Standing from "@/points/components/Standing";
import { REASON_ICONS } from "@/points/reasonIcons";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import Row from "@/ui/Row";
import SeaPanel from "@/ui/SeaPanel";
import Text from "@/ui/Text";
import { pointsApi, type PointEvent } from "@domain/points/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function PointHistory() {
  const { t } = useTranslation("points");
  const history = usePagedApi(pointsApi.history, { query: {} });
  return (
    <PagedList
      query={history}
      header={
        <>
          <SeaPanel>
            <Standing />
          </SeaPanel>
          <Row
            icon="rank"
            title={t("guide.title")}
            detail={t("guide.detail")}
            onPress={() => router.push("/ranks")}
          />
        </>
      }
      empty={
        <EmptyState
          icon="points"
          text={t("history.empty")}
          action={{ label: t("history.toForum"), onPress: () => router.dismissTo("/") }}
        />
      }
      renderItem={(event) => <PointEventRow {...event} />}
    />
  );
}

function PointEventRow({ reason, delta, at }: PointEvent) {
  const { t } = useTranslation("points");
  const formats = useFormats();
  const earned = delta > 0;
  const tone = earned ? "safe" : "muted";
  return (
    <Row
      icon={REASON_ICONS[reason]}
      tone={tone}
      title={t(`${earned ? "earned" : "takenBack"}.${reason}`)}
      detail={formats.dayAndClock(at)}
      value={
        <Text
          variant="heading"
          color={tone}
        >{`${earned ? "+" : "−"}${formats.number(Math.abs(delta))}`}</Text>
      }
    />
  );
}
