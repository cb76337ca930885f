import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Sea from "@/ui/Sea";
import Text from "@/ui/Text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type Props = { icon: IconName; title: string; text: string; children?: ReactNode };

/** Opens a privacy screen with its gist. */
export default function Banner({ icon, title, text, children }: Props) {
  return (
    <Sea style={styles.banner}>
      <Icon name={icon} color="onSea" size={32} />
      <Text variant="title" color="onSea">
        {title}
      </Text>
      <Text color="onSeaMuted">{text}</Text>
      {children}
    </Sea>
  );
}

const styles = StyleSheet.create({ banner: { gap: 8, padding: 18, borderRadius: 20 } });
