import { phone } from "../support/phone";
import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { readFileSync, writeFileSync } from "node:fs";
import { BackHandler, Platform } from "react-native";
import { deviceRoot, pathOf } from "../support/nativeFiles";
import { fromPage, posted } from "../support/nativeWebView";
import { findButton, renderApp, tap } from "../support/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const editor = () => screen.findByLabelText("Message");
const typeBody = async (html) =>
  fireEvent(await editor(), "message", fromPage({ type: "CONTENT_CHANGE", data: html }));

test("HTML mail opens in the web view, and a PDF in the PDF view", async () => {
  await renderApp();
  await tap(/^Corner Bakery,/);
  await tap(/^Rye is back,/);
  expect((await screen.findByLabelText("Message body")).props.source.html).toContain("<b>cardamom buns</b>");
  await tap("Back");
  await tap("Back");

  await tap(/^Priya Nair,/);
  await userEvent.press(await screen.findByLabelText("Attachments Grid"));
  await tap("coast-walk.pdf");
  const view = await waitFor(() => screen.UNSAFE_getByType("Pdf"));
  const { uri } = view.props.source;
  expect(readFileSync(pathOf(uri), "latin1")).toMatch(/^%PDF-[^]*%%EOF\s*$/);

  fireEvent(view, "error", new Error("Damaged"));
  expect(screen.getByText("Preview not available")).toBeOnTheScreen();
});

test("leaving the app saves the draft at once, and it reopens with its text and file", async () => {
  await renderApp();
  await tap("Compose");
  await userEvent.paste(await screen.findByLabelText("Subject"), "Half done");
  writeFileSync(`${deviceRoot}/picked`, "Bring a map.");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: `file://${deviceRoot}/picked`, name: "notes.txt" }] });
  await tap("Attach");
  await screen.findByText("notes.txt");
  await typeBody("<div>Dear <b>Bo</b></div>");
  await act(async () => phone.setAppState("background"));
  await screen.findByText("1 draft", { includeHiddenElements: true });

  await tap("Close");
  await tap("Outbox, 1 draft");
  await tap("Edit");
  fireEvent(await editor(), "load");
  expect(posted).toContainEqual({ type: "content", name: "setHtml", data: "<div>Dear <b>Bo</b></div>" });
  expect(within(screen.getByLabelText("Compose")).getByText("notes.txt")).toBeOnTheScreen();
});

test("the editor comes back with its text after the system has ended its process", async () => {
  await renderApp();
  await tap("Compose");
  await typeBody("So far");
  const before = await editor();
  fireEvent(before, Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone");

  expect(before).not.toBeOnTheScreen();
  fireEvent(await editor(), "load");
  expect(posted).toContainEqual({ type: "content", name: "setHtml", data: "So far" });
});

test("the system's way back closes a reply and keeps it, and stays on the conversation", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp();
  await tap(/^Clara Núñez,/);
  await tap(/^Re: Coast walk,/);
  await tap("Reply");
  await typeBody("Bring the dog");

  if (Platform.OS === "android") await act(async () => expect(addListener.mock.lastCall[1]()).toBe(true));
  else fireEvent(screen.getByLabelText("Compose"), "accessibilityEscape");

  await screen.findByText("Draft saved");
  await waitFor(() => expect(screen.queryByLabelText("Message")).toBeNull());
  expect(await findButton("Reply all")).toBeOnTheScreen();
});
