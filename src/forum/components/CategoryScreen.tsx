import TopicRow from "@/forum/components/TopicRow";
import { useCategoryName } from "@/forum/hooks/useCategories";
import { usePagedApi } from "@/hooks/useApi";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import Button from "@/ui/Button";
import Chips from "@/ui/Chips";
import EmptyState from "@/ui/EmptyState";
import Footer from "@/ui/Footer";
import IconButton from "@/ui/IconButton";
import Page from "@/ui/Page";
import PagedList from "@/ui/PagedList";
import { forumApi } from "@domain/forum/api";
import { TOPIC_FILTERS, type TopicFilter } from "@domain/forum/schemas";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function CategoryScreen({ categoryId }: { categoryId: number }) {
  const { t } = useTranslation("forum");
  const [filter, setFilter] = useState<TopicFilter>("newest");
  const query = usePagedApi(forumApi.topics, { params: { id: categoryId }, query: { filter } });
  const name = useCategoryName(categoryId);
  useRefreshOnReturn(forumApi.topics);
  const params = { categoryId };

  return (
    <Page
      title={name ?? t("category")}
      actions={
        <IconButton
          icon="search"
          label={t("search.title")}
          onPress={() => router.push({ pathname: "/search", params })}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(topic) => <TopicRow topic={topic} />}
        header={
          <Chips
            oneLine
            label={t("filters.title")}
            choices={TOPIC_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          filter === "hasMedia" ? (
            <EmptyState icon="photo" text={t("noMedia")} />
          ) : (
            <EmptyState icon="forum" text={t("noTopics")} />
          )
        }
      />
      <Footer>
        <Button
          label={t("newTopic")}
          icon="compose"
          onPress={() => router.push({ pathname: "/topics/new", params })}
        />
      </Footer>
    </Page>
  );
}
