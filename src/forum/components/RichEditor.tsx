import FormatButton from "@/forum/components/FormatButton";
import LinkSheet from "@/forum/components/LinkSheet";
import { useRichTextReader } from "@/forum/hooks/useRichTextReader";
import IconButton from "@/ui/IconButton";
import { inputBox, inputText } from "@/ui/inputLook";
import { themedSheet, useColors } from "@/ui/theme";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import {
  EnrichedMarkdownTextInput,
  type EnrichedMarkdownTextInputInstance,
  type StyleState,
} from "react-native-enriched-markdown";

export type RichEditorProps = {
  label: string;
  /** Markdown. The editor holds the text itself from then on. */
  startsAs: string;
  onChange: (markdown: string) => void;
  autoFocus: boolean;
  error?: string;
};

const FORMATS = [
  { style: "bold", icon: "bold", command: "toggleBold" },
  { style: "italic", icon: "italic", command: "toggleItalic" },
  { style: "unorderedList", icon: "bullets", command: "toggleUnorderedList" },
  { style: "orderedList", icon: "numbers", command: "toggleOrderedList" },
] as const;

// The phone's own menu would offer underline and spoilers, which posts do not have, and only in English.
const PLAIN_SELECTION_MENU = { format: { enabled: false }, copyAsMarkdown: { enabled: false } };

export default function RichEditor({ label, startsAs, onChange, autoFocus, error }: RichEditorProps) {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const colors = useColors();
  const reader = useRichTextReader();
  const input = useRef<EnrichedMarkdownTextInputInstance>(null);
  const typed = useRef<{ text?: string; start: number; end: number }>({ start: 0, end: 0 });
  const [defaultValue] = useState(startsAs);
  const [active, setActive] = useState<StyleState>();
  const [focused, setFocused] = useState(false);
  const [linkLabel, setLinkLabel] = useState<string | null>(null);

  function askForLink() {
    const { text, start, end } = typed.current;
    // The editor reports its text only once that has changed.
    const shown = text ?? defaultValue.replace(/.+/g, (line) => reader?.plainTextOf(line) ?? line);
    setLinkLabel(shown.slice(start, end));
  }

  return (
    <View style={[styles.box, Boolean(error) && styles.invalid, focused && styles.focused]}>
      <View role="toolbar" style={styles.toolbar}>
        {FORMATS.map(({ style, icon, command }) => (
          <FormatButton
            key={style}
            icon={icon}
            label={t(`editor.${style}`)}
            active={active?.[style].isActive ?? false}
            onPress={() => {
              input.current?.focus();
              input.current?.[command]();
            }}
          />
        ))}
        <IconButton icon="link" label={t("editor.link")} onPress={askForLink} />
      </View>
      <EnrichedMarkdownTextInput
        ref={input}
        // It is no View, so each platform takes only its own name for a label.
        {...(Platform.OS === "web" ? { "aria-label": label } : { accessibilityLabel: label })}
        defaultValue={defaultValue || undefined}
        autoFocus={autoFocus}
        markdownShortcuts={{ unorderedList: true, orderedList: true }}
        selectionMenuConfig={PLAIN_SELECTION_MENU}
        markdownStyle={{ link: { color: colors.action } }}
        cursorColor={colors.action}
        // In a browser this is plain CSS, which takes neither a style sheet nor an array.
        style={{ ...inputText(colors), ...TEXT_AREA }}
        onChangeMarkdown={onChange}
        onChangeText={(text) => Object.assign(typed.current, { text })}
        onChangeSelection={(selection) => Object.assign(typed.current, selection)}
        onChangeState={setActive}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {linkLabel !== null && (
        <LinkSheet
          label={linkLabel}
          onInsert={(markup) => input.current?.insertText(markup)}
          onClose={() => setLinkLabel(null)}
        />
      )}
    </View>
  );
}

const TEXT_AREA = {
  minHeight: 140,
  maxHeight: 280,
  paddingTop: 12,
  paddingBottom: 12,
  ...Platform.select({ web: { outline: "none", overflowY: "auto" } }),
};

const useSheet = themedSheet((colors) => ({
  box: inputBox(colors),
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.caution },
  toolbar: {
    flexDirection: "row",
    gap: 2,
    padding: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
