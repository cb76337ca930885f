import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/hooks/useLanguage";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Text from "@/ui/Text";
import { pointsApi } from "@domain/points/api";
import { rankName } from "@domain/points/ranks";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function RankLadder() {
  const { t } = useTranslation(["admin", "points"]);
  const language = useLanguage();
  const query = useApi(pointsApi.ranks, {});
  return (
    <Loaded query={query}>
      {({ items }) => (
        <>
          <Body onRefresh={query.refetch}>
            <Text color="muted">{t("ranks.lead")}</Text>
            <View>
              {items.map((rank) => (
                <Row
                  key={rank.id}
                  icon="rank"
                  title={rankName(rank, language)}
                  detail={t("ranks.invites", { count: rank.invitesPerMonth })}
                  value={<Text variant="label">{t("points:points", { count: rank.minPoints })}</Text>}
                  onPress={() => router.push(`/admin/ranks/${rank.id}`)}
                />
              ))}
            </View>
          </Body>
          <Footer>
            <Button label={t("ranks.add")} icon="add" onPress={() => router.push("/admin/ranks/new")} />
          </Footer>
        </>
      )}
    </Loaded>
  );
}
