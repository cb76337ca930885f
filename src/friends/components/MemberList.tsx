import MemberRow from "@/friends/components/MemberRow";
import Loaded from "@/ui/Loaded";
import Text from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import type { List } from "@domain/endpoint";
import type { RelatedMember } from "@domain/friends/api";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { SectionList, StyleSheet } from "react-native";

type Group = { title?: string; data: RelatedMember[] };

type Props = {
  query: UseQueryResult<List<RelatedMember>>;
  empty: ReactElement;
  groupsOf?: (members: RelatedMember[]) => Group[];
};

const oneGroup = (data: RelatedMember[]): Group[] => [{ data }];

export default function MemberList({ query, empty, groupsOf = oneGroup }: Props) {
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <Loaded query={query}>
      {({ items }) => (
        <SectionList
          sections={groupsOf(items).filter(({ data }) => data.length > 0)}
          keyExtractor={(member) => member.id}
          renderItem={({ item }) => <MemberRow member={item} />}
          renderSectionHeader={({ section: { title } }) =>
            title ? (
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </Text>
            ) : null
          }
          ListEmptyComponent={empty}
          stickySectionHeadersEnabled={false}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 24 },
  title: { paddingTop: 18, paddingBottom: 2 },
});
