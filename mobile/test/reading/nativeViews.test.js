import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { Linking } from "react-native";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import PlainBody from "../../src/components/conversation/PlainBody";
import ZoomImage from "../../src/components/preview/ZoomImage";
import { FeedbackContext } from "../../src/hooks/feedbackContext";
import { useOpenLink } from "../../src/hooks/useOpenLink";
import HtmlView from "../../src/platform/HtmlView";
import PdfView from "../../src/platform/PdfView";
import RichEditor from "../../src/platform/RichEditor";
import { fromPage, posted } from "../support/nativeWebView";

jest.mock("react-native-webview", () => require("../support/nativeWebView"));
jest.mock("react-native-blob-util", () => ({ fs: { dirs: { CacheDir: "/cache" }, unlink: async () => {} } }));

const webView = () => screen.getByTestId("web-view");

describe("HTML mail", () => {
  const Mail = (props) => <HtmlView html="<p>Hi</p>" initialHeight={96} onLink={useOpenLink()} {...props} />;
  const show = (props) =>
    render(
      <FeedbackContext value={{ notify: jest.fn() }}>
        <Mail {...props} />
      </FeedbackContext>,
    );
  const policy = () =>
    /Content-Security-Policy" content="([^"]+)"/.exec(webView().props.source.html)[1].split("; ");

  test("has a policy that allows no script and nothing remote, and no access to the device", () => {
    show();
    expect(policy()).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'none'", "img-src data:"]),
    );
    const { html, baseUrl } = webView().props.source;
    expect(html.indexOf("Content-Security-Policy")).toBeLessThan(html.indexOf("<p>Hi</p>"));
    expect(baseUrl).toBeUndefined();
    expect(webView().props).toMatchObject({
      allowFileAccess: false,
      allowsLinkPreview: false,
      domStorageEnabled: false,
      incognito: true,
      setSupportMultipleWindows: false,
    });
  });

  test("Load images widens the policy for images alone", () => {
    show();
    const before = policy();
    show({ allowImages: true });
    expect(policy().filter((rule) => !before.includes(rule))).toEqual(["img-src data: https: http:"]);
  });

  test("takes the height that its page reports, up to a limit", () => {
    show();
    fireEvent(webView(), "message", fromPage({ height: 412 }));
    expect(screen.getByTestId("mail-frame")).toHaveStyle({ height: 412 });
    fireEvent(webView(), "message", fromPage({ height: 900_000 }));
    expect(screen.getByTestId("mail-frame")).toHaveStyle({ height: 20_000 });
    expect(webView().props.nestedScrollEnabled).toBe(true);
  });

  test("never navigates, and hands only web, mail and phone links to the system", () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
    const safe = ["https://a.test/", "mailto:ada@one.test"];
    const links = [...safe, "javascript:alert(1)", "file:///mail.db", "intent://x#Intent;end", "#top"];
    show();
    for (const url of links) {
      expect(webView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
      fireEvent(webView(), "message", fromPage({ link: url }));
    }
    expect(webView().props.onShouldStartLoadWithRequest({ url: "about:blank" })).toBe(true);
    expect(openURL.mock.calls.flat()).toEqual(safe);
  });
});

test("plain mail stays text, with its links tappable", () => {
  const onLink = jest.fn();
  render(<PlainBody text="<b>See</b> https://a.test/x." onLink={onLink} />);
  expect(screen.getByText("<b>See</b> https://a.test/x.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("link"));
  expect(onLink).toHaveBeenCalledWith("https://a.test/x");
});

test("the editor loads the draft, formats, and reports text, formats and the caret", () => {
  const ref = createRef();
  const handlers = { onChange: jest.fn(), onFormats: jest.fn(), onCaret: jest.fn() };
  render(<RichEditor ref={ref} html="<b>Draft</b>" minHeight={110} {...handlers} />);
  fireEvent(webView(), "load");
  expect(posted).toContainEqual({ type: "content", name: "setHtml", data: "<b>Draft</b>" });

  ref.current.format("unorderedList");
  expect(posted.at(-1)).toEqual({ type: "unorderedList", name: "result" });

  fireEvent(webView(), "layout", { nativeEvent: { layout: { y: 130 } } });
  fireEvent(webView(), "message", fromPage({ type: "CONTENT_CHANGE", data: "<b>Draft</b> two" }));
  fireEvent(webView(), "message", fromPage({ type: "SELECTION_CHANGE", data: ["bold"] }));
  fireEvent(webView(), "message", fromPage({ type: "OFFSET_Y", data: 40 }));
  expect(handlers.onChange).toHaveBeenCalledWith("<b>Draft</b> two");
  expect(handlers.onFormats).toHaveBeenCalledWith(["bold"]);
  expect(handlers.onCaret).toHaveBeenCalledWith(170);
});

test("the PDF view opens the local file, and reports links and damage", async () => {
  const [onLink, onError] = [jest.fn(), jest.fn()];
  render(<PdfView uri="file:///cache/mail/a/1.pdf" label="Plan.pdf" onLink={onLink} onError={onError} />);
  const view = await screen.findByLabelText("Plan.pdf");
  expect(view.props.path).toBe("/cache/mail/a/1.pdf");

  fireEvent(view, "change", { nativeEvent: { message: "linkPressed|https://a.test/" } });
  fireEvent(view, "change", { nativeEvent: { message: "error|Load pdf failed" } });
  expect(onLink).toHaveBeenCalledWith("https://a.test/");
  expect(onError).toHaveBeenCalledTimes(1);
});

test("a pinch zooms an image around the fingers, within limits", async () => {
  render(<ZoomImage uri="file:///cache/1.png" label="photo.png" />, { wrapper: GestureHandlerRootView });
  const zoomed = screen.getByTestId("zoomed");
  fireEvent(zoomed, "layout", { nativeEvent: { layout: { width: 400, height: 800 } } });
  const pinch = (scale) =>
    act(async () => {
      const at = { focalX: 300, focalY: 400 };
      fireGestureHandler(getByGestureTestId("pinch"), [
        { state: State.BEGAN },
        { ...at, scale: 1 },
        { ...at, scale },
      ]);
    });
  const expectView = (translateX, scale) =>
    waitFor(() =>
      expect(getAnimatedStyle(zoomed).transform).toEqual([{ translateX }, { translateY: 0 }, { scale }]),
    );

  await pinch(2);
  await expectView(-100, 2);
  await pinch(50);
  await expectView(-500, 6);
});
