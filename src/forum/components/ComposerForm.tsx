import SuspensionBanner from "@/account/components/SuspensionBanner";
import BodyField from "@/forum/components/BodyField";
import PastedTopics from "@/forum/components/PastedTopics";
import QuotePreview from "@/forum/components/QuotePreview";
import { useCategoryChoices } from "@/forum/hooks/useCategories";
import { useComposer, type ComposerPlan, type DraftSlot } from "@/forum/hooks/useComposer";
import { useEditorInView } from "@/forum/hooks/useEditorInView";
import { useMe } from "@/hooks/useMe";
import AttachmentTray from "@/media/components/AttachmentTray";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import IconButton from "@/ui/IconButton";
import Row from "@/ui/Row";
import SelectField from "@/ui/SelectField";
import TextField from "@/ui/TextField";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

type Props<Answer> = {
  plan: ComposerPlan<Answer>;
  slot: DraftSlot;
  sendLabel: string;
  onDiscard: () => void;
};

export default function ComposerForm<Answer>({ plan, slot, sendLabel, onDiscard }: Props<Answer>) {
  const { t } = useTranslation("forum");
  const { suspendedUntil } = useMe();
  const categories = useCategoryChoices();
  const { scroller, editor } = useEditorInView();
  const { control, submit, busy, saved, failure, attachments, body, quotedPostId, removeQuote } = useComposer(
    plan,
    slot,
  );

  return (
    <>
      <Body {...scroller}>
        <SuspensionBanner />
        {slot.restored && (
          <Row
            icon="history"
            title={t("draft.restored")}
            controls={
              <IconButton icon="delete" label={t("draft.discard")} color="alarm" onPress={onDiscard} />
            }
          />
        )}
        {plan.withCategory && (
          <Controller
            control={control}
            name="categoryId"
            render={({ field, fieldState }) => (
              <SelectField
                label={t("category")}
                choices={[{ value: 0, label: t("editor.chooseCategory") }, ...categories]}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        {plan.withTitle && <TextField control={control} name="title" label={t("editor.title")} />}
        {quotedPostId && <QuotePreview postId={quotedPostId} onRemove={removeQuote} />}
        <Controller
          control={control}
          name="body"
          render={({ field, fieldState }) => (
            <BodyField
              {...editor}
              startsAs={slot.start.body}
              length={field.value.length}
              placeholder={t(plan.withTitle ? "editor.topicPrompt" : "editor.replyPrompt")}
              autoFocus={!plan.withTitle}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <PastedTopics markdown={body} />
        <AttachmentTray attachments={attachments} />
      </Body>
      <Footer>
        <Failure error={failure} />
        <Button
          label={sendLabel}
          busy={busy || saved}
          disabled={attachments.blocked || suspendedUntil !== null}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
