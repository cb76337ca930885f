import TopicCard from "@/forum/components/TopicCard";
import { useLinks } from "@/forum/hooks/useLinks";
import { useRichTextReader } from "@/forum/hooks/useRichTextReader";
import { useDeferredValue } from "react";

/** Shows the writer the cards that their links will become. */
export default function PastedTopics({ markdown }: { markdown: string }) {
  const { publicUrl } = useLinks();
  const reader = useRichTextReader();
  const settled = useDeferredValue(markdown);
  if (!reader || !settled.includes(publicUrl)) return null;
  return reader
    .readRichText(settled, publicUrl)
    .filter((block) => block.kind === "card")
    .map(({ link }, index) => <TopicCard key={index} link={link} />);
}
