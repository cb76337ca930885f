import FriendList from "@/friends/components/FriendList";
import MemberList from "@/friends/components/MemberList";
import { useApi } from "@/hooks/useApi";
import EmptyState from "@/ui/EmptyState";
import Input from "@/ui/Input";
import { GUTTER } from "@/ui/theme";
import { friendsApi } from "@domain/friends/api";
import { keepPreviousData } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { useDebounce } from "use-debounce";

/** The friend list, or a search of all members while something is typed. */
export default function FriendFinder() {
  const { t } = useTranslation("friends");
  const [typed, setTyped] = useState("");
  const box = useRef<TextInput>(null);
  const name = typed.trim();
  return (
    <>
      <View style={styles.search}>
        <Input
          ref={box}
          icon="search"
          label={t("search")}
          placeholder={t("search")}
          value={typed}
          onChangeText={setTyped}
          maxLength={40}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="search"
        />
      </View>
      {name ? <Matches name={name} /> : <FriendList onSearch={() => box.current?.focus()} />}
    </>
  );
}

function Matches({ name }: { name: string }) {
  const { t } = useTranslation("friends");
  const [q] = useDebounce(name, 200);
  const matches = useApi(friendsApi.search, { query: { q } }, { placeholderData: keepPreviousData });
  return <MemberList query={matches} empty={<EmptyState icon="search" text={t("noMatch")} />} />;
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
