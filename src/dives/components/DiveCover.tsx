import FishMark from "@/dives/components/FishMark";
import { shownMedia, type LoggedDive } from "@/dives/sync/loggedDive";
import MediaThumb from "@/media/components/MediaThumb";
import Icon from "@/ui/Icon";
import { themedSheet } from "@/ui/theme";
import { View } from "react-native";

const SIDE = 56;

export default function DiveCover({ dive }: { dive: LoggedDive }) {
  const styles = useSheet();
  const [first] = shownMedia(dive);
  const [caught] = dive.fields.catches;
  if (first) return <MediaThumb item={first} size={SIDE} />;
  return (
    <View style={styles.tile}>
      {caught ? (
        <FishMark species={caught.species} size={SIDE} />
      ) : (
        <Icon name="waves" color="action" size={28} />
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.actionTint,
  },
}));
