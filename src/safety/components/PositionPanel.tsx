import ChartPosition from "@/map/components/ChartPosition";
import type { Pin } from "@/map/mapProps";
import { useHandOff } from "@/safety/hooks/useHandOff";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import Panel from "@/ui/Panel";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import { inDecimalDegrees, inDegreesAndMinutes, mapsLink } from "@domain/coordinates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

export type NamedPin = Required<Pin>;

export default function PositionPanel({ pin, children }: { pin: NamedPin; children?: ReactNode }) {
  const { t } = useTranslation("safety", { keyPrefix: "where" });
  const { openLink, copy } = useHandOff();
  const copyable = (position: string, shown: ReactNode) => (
    <View style={styles.line}>
      {shown}
      <IconButton icon="copy" color="action" label={t("copy", { position })} onPress={() => copy(position)} />
    </View>
  );
  const large = { variant: "title", style: styles.position } as const;

  return (
    <Panel role="group" aria-label={pin.label}>
      <View style={styles.line}>
        <RoundIcon name={pin.icon} tone={pin.tone} size={32} />
        <Text variant="strong" style={styles.words}>
          {pin.label}
        </Text>
      </View>
      {children}
      {copyable(inDegreesAndMinutes(pin), <ChartPosition {...large} position={pin} twoLines />)}
      {copyable(
        inDecimalDegrees(pin),
        <Text {...large} selectable>
          {inDecimalDegrees(pin)}
        </Text>,
      )}
      <Button
        look="tinted"
        size="small"
        icon="external"
        label={t("openInMaps")}
        onPress={() => openLink(mapsLink(pin, Platform.OS))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  position: { flex: 1, fontSize: 26, lineHeight: 32 },
});
