import type { RichEditorProps } from "@/forum/components/RichEditor";
import { deferred } from "@/hooks/deferred";
import Field from "@/ui/Field";
import Panel from "@/ui/Panel";
import Spinner from "@/ui/Spinner";
import { useTranslation } from "react-i18next";

const useRichEditor = deferred(() => import("@/forum/components/RichEditor"));

export default function BodyField(props: Omit<RichEditorProps, "label">) {
  const { t } = useTranslation("forum");
  const editor = useRichEditor();
  return (
    <Field label={t("editor.body")} error={props.error}>
      {editor ? (
        <editor.default label={t("editor.body")} {...props} />
      ) : (
        <Panel>
          <Spinner />
        </Panel>
      )}
    </Field>
  );
}
