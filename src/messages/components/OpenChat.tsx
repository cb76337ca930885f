import { call } from "@/api/call";
import { queryClient } from "@/api/queryClient";
import { queryKeyOf } from "@/hooks/useApi";
import Loaded from "@/ui/Loaded";
import { messagesApi } from "@domain/messages/api";
import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";

/** Finds the conversation with a friend, and gives way to it. */
export default function OpenChat({ userId }: { userId: string }) {
  const query = useQuery({
    queryKey: ["conversation with", userId],
    async queryFn() {
      const conversation = await call(messagesApi.open, { body: { userId } });
      queryClient.setQueryData(
        queryKeyOf(messagesApi.conversation, { params: { id: conversation.id } }),
        conversation,
      );
      return conversation.id;
    },
  });
  return <Loaded query={query}>{(id) => <Redirect href={`/chat/${id}`} />}</Loaded>;
}
