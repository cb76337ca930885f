import type { RichEditorProps } from "@/forum/components/RichEditor";
import { deferred } from "@/hooks/deferred";
import Field from "@/ui/Field";
import Panel from "@/ui/Panel";
import Spinner from "@/ui/Spinner";
import { BODY_MAX_LENGTH } from "@domain/forum/schemas";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

const useRichEditor = deferred(() => import("@/forum/components/RichEditor"));

const COUNTED_FROM = 0.9 * BODY_MAX_LENGTH;

type Props = Omit<RichEditorProps, "label"> & Pick<ViewProps, "onLayout"> & { length: number };

export default function BodyField({ length, onLayout, ...props }: Props) {
  const { t } = useTranslation("forum");
  const editor = useRichEditor();
  const hint = length < COUNTED_FROM ? undefined : t("editor.length", { length, limit: BODY_MAX_LENGTH });
  return (
    <View onLayout={onLayout}>
      <Field label={t("editor.body")} hint={hint} error={props.error}>
        {editor ? (
          <editor.default label={t("editor.body")} {...props} />
        ) : (
          <Panel>
            <Spinner />
          </Panel>
        )}
      </Field>
    </View>
  );
}
