import { useFormats } from "@/hooks/useFormats";
import { useLanguage } from "@/hooks/useLanguage";
import PreviewPanel from "@/moderation/components/PreviewPanel";
import { REASON_ICONS } from "@/moderation/components/ReasonPicker";
import ReportDecisions from "@/moderation/components/ReportDecisions";
import Avatar from "@/ui/Avatar";
import Badge from "@/ui/Badge";
import Icon from "@/ui/Icon";
import IconButton from "@/ui/IconButton";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import { topicPath } from "@domain/forum/links";
import type { ReportGroup } from "@domain/moderation/api";
import { REASON_WORDS } from "@domain/moderation/reasons";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

function Accused({ group }: { group: ReportGroup }) {
  const { t } = useTranslation(["moderation", "ui"]);
  const styles = useSheet();
  const formats = useFormats();
  const { author, topic, status, targetType, targetId } = group;
  return (
    <View style={styles.head}>
      <Pressable
        role="button"
        disabled={!author}
        onPress={() => author && router.push(`/moderation/members/${author.id}`)}
        style={({ pressed }) => [styles.author, pressed && PRESSED]}
      >
        <Avatar member={author} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {author?.username ?? t("ui:deletedMember")}
          </Text>
          <Text
            variant="small"
            color="muted"
          >{`${t(`targets.${targetType}`)} · ${formats.ago(group.at)}`}</Text>
        </View>
      </Pressable>
      {status === "open" ? (
        <Badge tone="caution" label={t("queue.count", { count: group.reportCount })} />
      ) : (
        <Badge tone={status === "actioned" ? "safe" : "muted"} label={t(`queue.${status}`)} />
      )}
      {topic && (
        <IconButton
          icon="external"
          color="action"
          label={t("queue.openTopic")}
          onPress={() => router.push(topicPath(topic.id, targetType === "post" ? targetId : undefined))}
        />
      )}
    </View>
  );
}

export default function ReportCard({ group }: { group: ReportGroup }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const reasons = REASON_WORDS[useLanguage()];
  return (
    <View role="article" style={styles.card}>
      <Accused group={group} />
      {group.targetType === "post" && group.topic?.title ? (
        <Text variant="label" color="muted" numberOfLines={1}>
          {group.topic.title}
        </Text>
      ) : null}
      {group.previews.map((preview, position) => (
        <PreviewPanel key={position} preview={preview} edited={position > 0} />
      ))}
      {group.reports.map(({ id, reporter, reason, note }) => (
        <View key={id} style={styles.report}>
          <Icon name={REASON_ICONS[reason]} color="caution" size={20} />
          <View style={styles.words}>
            <Text variant="label">
              {reasons[reason]}
              <Text variant="small" color="muted">{` · ${reporter?.username ?? t("deletedMember")}`}</Text>
            </Text>
            {note ? <Text variant="small">{note}</Text> : null}
          </View>
        </View>
      ))}
      {group.status === "open" && <ReportDecisions group={group} />}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  card: {
    gap: 12,
    paddingTop: 14,
    paddingBottom: 20,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  head: { flexDirection: "row", alignItems: "center", gap: 4 },
  author: { flex: 1, minHeight: TAP_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  report: { flexDirection: "row", gap: 8 },
}));
