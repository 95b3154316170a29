import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { pickFiles } from "../../src/platform/filePicker";
import { files, readFileBytes } from "../../src/platform/files";
import { shareFile } from "../../src/platform/sharing";
import { deviceRoot, pathOf } from "../support/nativeFiles";

jest.mock(
  "expo-file-system/src/legacy/ExponentFileSystem",
  () => require("../support/nativeFiles").nativeFileSystem,
);
jest.mock("expo-file-system", () => ({ File: require("../support/nativeFiles").NativeFile }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const ANSWERS = {
  "/whole": (response, request) => response.end(`for ${request.headers.authorization}`),
  "/refused": (response) => response.writeHead(404).end('{"error":{}}'),
  "/cut": (response) => response.write("half", () => response.destroy()),
  "/endless": (response) => response.write("start"),
};
const server = createServer((request, response) => ANSWERS[request.url](response, request));

const download = (key, path, options) =>
  files.download({
    key,
    url: `http://127.0.0.1:${server.address().port}${path}`,
    headers: { Authorization: "Bearer t" },
    ...options,
  });
const contentOf = (uri) => readFileSync(pathOf(uri), "utf8");
const cached = (folder) => readdirSync(`${deviceRoot}/cache/mail/${folder}`);
const pickedFile = (content) => {
  writeFileSync(`${deviceRoot}/picked`, content);
  return `file://${deviceRoot}/picked`;
};

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  server.close();
  rmSync(deviceRoot, { recursive: true });
});

test("a download is stored under its key, with progress, until its folder is removed", async () => {
  const onProgress = jest.fn();
  expect(await download("a/1.txt", "/whole", { onProgress })).toEqual({ status: 200 });
  expect(contentOf(await files.find("a/1.txt"))).toBe("for Bearer t");
  expect(onProgress).toHaveBeenLastCalledWith(12);
  expect([...(await readFileBytes(await files.find("a/1.txt"), 4, 3))]).toEqual([...Buffer.from("Bea")]);
  expect(await readFileBytes(await files.find("a/1.txt"), 12, 3)).toHaveLength(0);

  await files.remove("a");
  expect(await files.find("a/1.txt")).toBeNull();
});

test("a refused, cut or cancelled download leaves no file", async () => {
  expect(await download("b/1", "/refused")).toEqual({ status: 404, body: '{"error":{}}' });
  await expect(download("b/2", "/cut")).rejects.toBeDefined();

  const controller = new AbortController();
  const onProgress = () => controller.abort();
  await expect(download("b/3", "/endless", { signal: controller.signal, onProgress })).rejects.toBeDefined();
  expect(cached("b")).toEqual([]);
});

test("a file that waits to be sent is kept outside the cache", async () => {
  await files.keep("outbox/d/1", pickedFile("to send"));
  rmSync(`${deviceRoot}/cache`, { recursive: true, force: true });

  const part = await files.formPart({ key: "outbox/d/1", mimeType: "text/plain" });
  expect(part).toMatchObject({ name: "file", type: "text/plain" });
  expect(contentOf(part.uri)).toBe("to send");

  await files.remove("outbox/d");
  await expect(files.formPart({ key: "outbox/d/1" })).rejects.toThrow("no longer on this device");
});

test("the picker fills in what a provider leaves out, and gives nothing when cancelled", async () => {
  const uri = pickedFile("12345");
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: "notes" }] });
  expect(await pickFiles()).toEqual([{ uri, name: "notes", mimeType: "application/octet-stream", size: 5 }]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFiles()).toEqual([]);
});

test.each([
  ["Plan für 2026.xlsx", "Plan für 2026.xlsx"],
  ["../../documents/mail.db", "_.._documents_mail.db"],
  ["%2e%2e%2fup", "_2e_2e_2fup"],
  ["..", "attachment"],
  ["invoice\u202efdp.exe", "invoice_fdp.exe"],
  [`${"長".repeat(300)}.zip`, `${"長".repeat(56)}.zip`],
])("sharing case %#: the copy is named safely and goes with its account", async (fileName, written) => {
  await files.keep("c/1.bin", pickedFile("shared"));
  await shareFile(await files.find("c/1.bin"), { fileName, mimeType: "application/zip" });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(pathOf(uri)).toBe(`${deviceRoot}/cache/mail/c/1.bin.shared/${written}`);
  expect(contentOf(uri)).toBe("shared");
  expect(options.mimeType).toBe("application/zip");

  await files.remove("c");
  expect(existsSync(pathOf(uri))).toBe(false);
});
