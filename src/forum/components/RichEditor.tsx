import FormatButton from "@/forum/components/FormatButton";
import LinkSheet from "@/forum/components/LinkSheet";
import { useRichTextReader } from "@/forum/hooks/useRichTextReader";
import IconButton from "@/ui/IconButton";
import { inputBox, inputText } from "@/ui/inputLook";
import { TAP_SIZE, themedSheet, useColors } from "@/ui/theme";
import { escapeTypedMarks } from "@domain/forum/typedMarks";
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
  placeholder: string;
  autoFocus: boolean;
  focused: boolean;
  onFocusChange: (focused: boolean) => void;
  /** The height up to which it grows with its text. */
  room?: number;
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

// No shortcut for a numbered list: it would turn the Turkish "3. gün", the third day, into "1. gün".
const SHORTCUTS = { unorderedList: true };

export default function RichEditor(props: RichEditorProps) {
  const { label, startsAs, onChange, placeholder, autoFocus, focused, onFocusChange, room, error } = props;
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const colors = useColors();
  const reader = useRichTextReader();
  const input = useRef<EnrichedMarkdownTextInputInstance>(null);
  const typed = useRef<{ text?: string; start: number; end: number }>({ start: 0, end: 0 });
  const [defaultValue] = useState(startsAs);
  const [active, setActive] = useState<StyleState>();
  const [linkLabel, setLinkLabel] = useState<string | null>(null);

  // The editor reports its text only once that has changed, and always before its Markdown.
  const plainText = () =>
    typed.current.text ?? defaultValue.replace(/.+/g, (line) => reader?.plainTextOf(line) ?? "");
  const askForLink = () => setLinkLabel(plainText().slice(typed.current.start, typed.current.end));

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
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        markdownShortcuts={SHORTCUTS}
        selectionMenuConfig={PLAIN_SELECTION_MENU}
        markdownStyle={{ link: { color: colors.action } }}
        cursorColor={colors.action}
        // In a browser this is plain CSS, which takes neither a style sheet nor an array.
        style={{ ...inputText(colors), ...TEXT_AREA, ...textHeights(room) }}
        onChangeMarkdown={(markdown) =>
          onChange(Platform.OS === "web" ? markdown : escapeTypedMarks(markdown, plainText()))
        }
        onChangeText={(text) => Object.assign(typed.current, { text })}
        onChangeSelection={(selection) => Object.assign(typed.current, selection)}
        onChangeState={setActive}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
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

const TOOLBAR_HEIGHT = TAP_SIZE + 12;
const TEXT_HEIGHT = { least: 70, empty: 160 };

function textHeights(room = 0) {
  const maxHeight = room ? Math.max(TEXT_HEIGHT.least, room - TOOLBAR_HEIGHT) : TEXT_HEIGHT.empty;
  return { minHeight: Math.min(TEXT_HEIGHT.empty, maxHeight), maxHeight };
}

const TEXT_AREA = {
  paddingTop: 12,
  paddingBottom: 12,
  ...Platform.select({ web: { outline: "none", boxSizing: "border-box" as const, overflowY: "auto" } }),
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
