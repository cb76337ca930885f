import { useDive, useDives } from "@/dives/hooks/useDiveLog";
import NewTopicForm from "@/forum/components/NewTopicForm";
import PhotoChoice from "@/forum/components/PhotoChoice";
import { useDivePost } from "@/forum/hooks/useDivePost";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import EmptyState from "@/ui/EmptyState";
import FigureTiles from "@/ui/FigureTiles";
import Footer from "@/ui/Footer";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import Skeleton from "@/ui/Skeleton";
import { useAction } from "@/ui/useAction";
import { forumApi } from "@domain/forum/api";
import type { Media } from "@domain/media/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Shows what of a dive will be shared and asks which photos, then opens the editor with them. */
export default function ShareDive({ diveId }: { diveId: string }) {
  const { t } = useTranslation(["forum", "dives", "ui"]);
  const isLogRead = useDives() !== undefined;
  const dive = useDive(diveId);
  const post = useDivePost(dive?.fields);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [copies, setCopies] = useState<Media[]>();
  const copying = useAction(forumApi.copyPhotos, { onDone: ({ items }) => setCopies(items) });

  if (!dive || !post)
    return isLogRead ? <EmptyState icon="search" text={t("ui:errors.not_found")} /> : <Skeleton />;
  if (copies)
    return <NewTopicForm draftName={`dive.${diveId}`} filledIn={post.writing} chosen={{ media: copies }} />;

  const photos = dive.media.filter(({ kind }) => kind === "photo");
  const proceed = () =>
    chosenIds.length > 0 ? copying.run({ body: { mediaIds: chosenIds } }) : setCopies([]);
  return (
    <>
      <Body>
        <Callout tone="safe" icon="shield" title={t("share.secretTitle")} text={t("share.secretText")} />
        <FigureTiles figures={post.figures} columns={2} />
        {post.catches.length > 0 && (
          <Section title={t("dives:fields.catches")}>
            {post.catches.map((line, index) => (
              <Row key={index} icon="fish" title={line} />
            ))}
          </Section>
        )}
        {photos.length > 0 && (
          <Section title={t("share.photos")} gap={10}>
            <PhotoChoice photos={photos} chosenIds={chosenIds} onChange={setChosenIds} />
          </Section>
        )}
      </Body>
      <Footer>
        <Button label={t("share.continue")} busy={copying.busy} onPress={proceed} />
      </Footer>
    </>
  );
}
