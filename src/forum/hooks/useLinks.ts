import { SERVER_URL } from "@/api/serverUrl";
import { hrefOfPost } from "@/forum/navigation";
import { useSite } from "@/hooks/useSite";
import { askFirst } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { readTopicLink, topicPath } from "@domain/forum/links";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export function useLinks() {
  const { t } = useTranslation(["forum", "ui"]);
  const publicUrl = useSite().data?.publicUrl ?? SERVER_URL;
  const sayFailed = () => toast(t("ui:errors.unknown"), "failed");

  return {
    publicUrl,

    async copy(topicId: string, postId?: string): Promise<void> {
      if (await setStringAsync(publicUrl + topicPath(topicId, postId))) toast(t("links.copied"));
      else sayFailed();
    },

    /** Words can hide where a link leads, so such a link shows its address first. */
    async follow(address: string, shownAs: string): Promise<void> {
      const link = readTopicLink(address, publicUrl);
      if (link) return router.push(hrefOfPost(link));
      const question = { title: t("links.leave"), text: address, confirm: t("links.open") };
      if (shownAs === address || (await askFirst(question))) await openURL(address).catch(sayFailed);
    },
  };
}
