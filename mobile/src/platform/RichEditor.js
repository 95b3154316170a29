import { useImperativeHandle, useRef } from "react";
import { RichEditor as PellEditor } from "react-native-pell-rich-editor";
import { pageFont } from "../theme/pageFont";
import tokens from "../theme/tokens.json";

const EDITOR_STYLE = {
  backgroundColor: tokens.surface,
  color: tokens.strong,
  caretColor: tokens.accent,
  placeholderColor: tokens.quiet,
  contentCSSText: `font: ${pageFont(16)}; padding: 12px 16px;`,
};

/**
 * Grows with its text. `ref.format(name)` toggles bold, italic, underline or unorderedList; `onFormats` gets the
 * names that hold at the caret, and `onCaret` the caret's distance from the top of the parent view.
 */
const RichEditor = ({
  ref,
  initialHtml,
  label,
  placeholder,
  minHeight,
  autoFocus,
  onChange,
  onFormats,
  onCaret,
  onBlur,
}) => {
  const editor = useRef(null);
  useImperativeHandle(ref, () => ({
    format: (name) => {
      editor.current.showAndroidKeyboard();
      editor.current.sendAction(name, "result");
    },
  }));

  return (
    <PellEditor
      ref={editor}
      accessibilityLabel={label}
      editorStyle={EDITOR_STYLE}
      initialContentHTML={initialHtml}
      initialHeight={minHeight}
      initialFocus={autoFocus}
      placeholder={placeholder}
      // Pasted HTML could load remote content, and would carry colours meant for another background.
      pasteAsPlainText
      autoCapitalize="sentences"
      autoCorrect
      editorInitializedCallback={() => editor.current.registerToolbar(onFormats)}
      onChange={onChange}
      onBlur={onBlur}
      onCursorPosition={onCaret}
    />
  );
};

export default RichEditor;
