import { createDraftKeeper } from "../../src/screens/compose/draftKeeper";
import { fileKind } from "../../src/utils/fileKind";
import { formatSize } from "../../src/utils/formatSize";
import { splitLinks } from "../../src/utils/splitLinks";
import { textPages } from "../../src/utils/textPages";

test.each([
  ["image/png", "photo", "image"],
  [" IMAGE/JPEG", "photo.pdf", "image"],
  ["application/octet-stream", "Scan.PDF", "pdf"],
  ["application/octet-stream", "notes.txt ", "text"],
  ["application/vnd.ms-excel", "table.csv", "text"],
  ["application/octet-stream", "pdf", "other"],
  ["image/svg+xml", "logo.svg", "other"],
  ["application/zip", "all.zip", "archive"],
])("%s named %j is %s", (mimeType, fileName, kind) => {
  expect(fileKind({ mimeType, fileName })).toBe(kind);
});

test("sizes are short", () => {
  const sizes = [0, 999, 1536, 250 * 1024, 25 * 2 ** 20].map(formatSize);
  expect(sizes).toEqual(["0 B", "999 B", "1.5 KB", "250 KB", "25 MB"]);
});

test("links in plain text leave the sentence's punctuation out", () => {
  const text = "See (https://a.test/x), <http://b.test> or https://c.test/A_(b). Not javascript:alert(1)";
  const pieces = splitLinks(text);
  expect(pieces.map((piece) => piece.text).join("")).toBe(text);
  expect(pieces.filter(({ isLink }) => isLink).map((piece) => piece.text)).toEqual([
    "https://a.test/x",
    "http://b.test",
    "https://c.test/A_(b)",
  ]);
});

describe("text files", () => {
  const readAll = async (bytes) => {
    const nextPage = textPages(async (start, length) =>
      Uint8Array.from(bytes.subarray(start, start + length)),
    );
    const pages = [await nextPage()];
    while (!pages.at(-1).isLast) pages.push(await nextPage());
    return pages.map(({ text }) => text);
  };

  test("pages end at line breaks and split no character", async () => {
    const lines = Array.from({ length: 4000 }, (_, index) => `Zeile ${index} größer 😀`);
    const pages = await readAll(Buffer.from(lines.join("\r\n")));
    expect(pages.length).toBeGreaterThan(3);
    expect(pages.join("\n")).toBe(lines.join("\n"));
    expect((await readAll(Buffer.from("語".repeat(20_000)))).join("")).toBe("語".repeat(20_000));
  });

  test("a byte order mark is not shown, and other charsets are refused, not garbled", async () => {
    expect(await readAll(Buffer.from("\ufeffGrüße"))).toEqual(["Grüße"]);
    await expect(readAll(Buffer.from("\ufeffGrüße", "utf16le"))).rejects.toThrow();
    await expect(readAll(Buffer.from("Grüße", "latin1"))).rejects.toThrow();
  });
});

describe("an open draft", () => {
  const draft = {
    id: "d",
    to: "ada@one.test",
    cc: "",
    bcc: "",
    subject: "Re: Hi",
    bodyHtml: "",
    attachments: [],
  };
  const open = (values, outboxChanges) => {
    const calls = [];
    const record = (name) => async () => calls.push(name);
    const outbox = {
      save: record("save"),
      send: record("send"),
      discard: record("discard"),
      ...outboxChanges,
    };
    return { calls, keeper: createDraftKeeper({ outbox, draft, isStored: false, getValues: () => values }) };
  };

  test("is dropped when nothing was written", async () => {
    const { calls, keeper } = open({ identityId: "other", bodyHtml: "<div>&nbsp;<br></div>" });
    await keeper.save();
    expect(await keeper.finish()).toBe(false);
    expect(calls).toEqual(["discard"]);
  });

  test("is queued once, and no later save undoes that", async () => {
    const { calls, keeper } = open({ bodyHtml: "Yes" });
    await Promise.all([keeper.save(), keeper.send(), keeper.send(), keeper.save(), keeper.finish()]);
    expect(calls).toEqual(["save", "send"]);
  });

  test("is still saved after a send was refused", async () => {
    const { calls, keeper } = open(
      { bodyHtml: "Yes" },
      { send: () => Promise.reject(new Error("Disk full")) },
    );
    await expect(keeper.send()).rejects.toThrow("Disk full");
    expect(await keeper.finish()).toBe(true);
    expect(calls).toEqual(["save"]);
  });
});
