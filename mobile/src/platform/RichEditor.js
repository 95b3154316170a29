import { useImperativeHandle, useRef } from "react";
import { RichEditor as PellEditor } from "react-native-pell-rich-editor";
import { pageFont } from "../theme/pageFont";
import tokens from "../theme/tokens.json";
import { useWebViewRevival } from "./useWebViewRevival";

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
 * `html` is read only when the page loads, so the latest text comes back after a revival.
 */
const RichEditor = ({
  ref,
  html,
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
  const revival = useWebViewRevival();
  useImperativeHandle(ref, () => ({
    format: (name) => {
      editor.current.showAndroidKeyboard();
      editor.current.sendAction(name, "result");
    },
  }));

  return (
    <PellEditor
      key={revival.key}
      {...revival.handlers}
      ref={editor}
      accessibilityLabel={label}
      editorStyle={EDITOR_STYLE}
      initialContentHTML={html}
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
