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
  const copyable = (position: string, shown = position) => (
    <View style={styles.line}>
      <Text variant="title" selectable style={[styles.words, styles.position]}>
        {shown}
      </Text>
      <IconButton icon="copy" color="action" label={t("copy", { position })} onPress={() => copy(position)} />
    </View>
  );
  const charted = inDegreesAndMinutes(pin);

  return (
    <Panel role="group" aria-label={pin.label}>
      <View style={styles.line}>
        <RoundIcon name={pin.icon} tone={pin.tone} size={32} />
        <Text variant="strong" style={styles.words}>
          {pin.label}
        </Text>
      </View>
      {children}
      {copyable(charted, charted.replace(", ", ",\n"))}
      {copyable(inDecimalDegrees(pin))}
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
  position: { fontSize: 26, lineHeight: 32 },
});
