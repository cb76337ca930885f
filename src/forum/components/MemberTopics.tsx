import TopicRow from "@/forum/components/TopicRow";
import { useApi } from "@/hooks/useApi";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import Section from "@/ui/Section";
import { forumApi } from "@domain/forum/api";
import { useTranslation } from "react-i18next";

/** A profile's section of recent topics. A member who has opened none has no such section. */
export default function MemberTopics({ userId }: { userId: string }) {
  const { t } = useTranslation("forum");
  const topics = useApi(forumApi.memberTopics, { params: { userId } }).data?.items ?? [];
  useRefreshOnReturn(forumApi.memberTopics);
  if (topics.length === 0) return null;
  return (
    <Section title={t("recentTopics")}>
      {topics.map((topic) => (
        <TopicRow key={topic.id} topic={topic} withCategory />
      ))}
    </Section>
  );
}
