import PostalMime from "postal-mime";

const textLeaf = (type, text) => ({ type, parameters: { charset: "utf-8" }, content: Buffer.from(text) });

const fileLeaf = ({ mimeType, disposition, filename, contentId, content }) => ({
  type: mimeType,
  disposition,
  dispositionParameters: { filename },
  id: contentId,
  content: Buffer.from(content),
});

const group = (type, childNodes) => (childNodes.length === 1 ? childNodes[0] : { type, childNodes });

/** Numbers the parts as IMAP does, and moves their bytes into `sections`. */
const number = ({ content, childNodes, ...node }, part, sections) => {
  if (content) {
    sections.set(part ?? "1", content).set(part ?? "text", content);
    return { ...node, part, size: content.length };
  }
  const childPart = (index) => (part ? `${part}.${index + 1}` : `${index + 1}`);
  return {
    ...node,
    part,
    childNodes: childNodes.map((child, index) => number(child, childPart(index), sections)),
  };
};

/** A raw message in the shape that a FETCH gives, so that the same code reads both. */
export const storedMessage = async (raw) => {
  const bytes = Buffer.from(raw);
  const { text, html, attachments } = await PostalMime.parse(bytes);
  const bodies = [
    ...(text || !html ? [textLeaf("text/plain", text ?? "")] : []),
    ...(html ? [textLeaf("text/html", html)] : []),
  ];
  const root = group("multipart/mixed", [
    group("multipart/alternative", bodies),
    ...attachments.map(fileLeaf),
  ]);
  const sections = new Map();
  const headerEnd = bytes.toString("latin1").search(/\r?\n\r?\n|$/);
  return {
    headers: bytes.subarray(0, headerEnd),
    bodyStructure: number(root, undefined, sections),
    sections,
  };
};
