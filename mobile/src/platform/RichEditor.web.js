import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { pageFont } from "../theme/pageFont";
import tokens from "../theme/tokens.json";

const COMMANDS = {
  bold: "bold",
  italic: "italic",
  underline: "underline",
  unorderedList: "insertUnorderedList",
};

const TEXT_STYLE = {
  font: pageFont(16),
  padding: "12px 16px",
  overflowWrap: "anywhere",
};

const insertAsText = (event, data) => {
  event.preventDefault();
  document.execCommand("insertText", false, data.getData("text/plain"));
};

/** The browser's editable element, which is also what the phone's editor wraps. */
const RichEditor = ({ ref, html, label, placeholder, minHeight, autoFocus, onChange, onFormats }) => {
  const field = useRef(null);
  const [content] = useState({ __html: html });

  const reportFormats = () =>
    onFormats(Object.keys(COMMANDS).filter((name) => document.queryCommandState(COMMANDS[name])));

  useImperativeHandle(ref, () => ({
    format: (name) => {
      field.current.focus();
      document.execCommand(COMMANDS[name]);
      reportFormats();
    },
  }));

  useEffect(() => {
    if (autoFocus) field.current.focus();
  }, [autoFocus]);

  const onInput = () => onChange(field.current.innerHTML.replace(/^<br>$/, ""));

  return (
    <div style={{ position: "relative" }}>
      {!html && (
        <div aria-hidden style={{ ...TEXT_STYLE, position: "absolute", color: tokens.quiet }}>
          {placeholder}
        </div>
      )}
      <div
        ref={field}
        role="textbox"
        aria-multiline
        aria-label={label}
        contentEditable
        className="[&_ul]:list-disc [&_ul]:pl-6"
        dangerouslySetInnerHTML={content}
        onInput={onInput}
        onSelect={reportFormats}
        onPaste={(event) => insertAsText(event, event.clipboardData)}
        onDrop={(event) => insertAsText(event, event.dataTransfer)}
        style={{ ...TEXT_STYLE, position: "relative", minHeight, outline: 0, color: tokens.strong }}
      />
    </div>
  );
};

export default RichEditor;
