import { useMemo, useState } from "react";
import { View } from "react-native";
import { WebView } from "react-native-webview";
import tokens from "../theme/tokens.json";
import { MAX_HEIGHT, MIN_SCALE, mailDocument } from "./mailDocument";
import { useWebViewRevival } from "./useWebViewRevival";

/**
 * A web view tells its content's height only through JavaScript, so the engine stays on. The page's policy
 * stops every script of the page itself; an injected one is exempt. This one also takes over taps on links,
 * since Android follows a link by itself when the app takes over 250 ms to refuse it.
 * It measures on loads and on a new width, never on a new height: mail sized in `vh` would grow forever.
 */
const WATCHER = `(function () {
  var post = function (message) { window.ReactNativeWebView.postMessage(JSON.stringify(message)); };
  var page = document.documentElement, mail = document.getElementById("mail"), width;
  var fit = function () {
    width = page.clientWidth;
    mail.style.zoom = 1;
    mail.style.zoom = Math.max(${MIN_SCALE}, Math.min(1, mail.clientWidth / mail.scrollWidth));
    post({ height: document.body.offsetHeight });
  };
  document.addEventListener("load", fit, true);
  document.addEventListener("error", fit, true);
  window.addEventListener("resize", function () { if (page.clientWidth !== width) fit(); });
  document.addEventListener("click", function (event) {
    var link = event.target.closest("[href]");
    if (!link) return;
    event.preventDefault();
    post({ link: link.getAttribute("href") });
  }, true);
  fit();
})(); true;`;

/** Without this the library hands other schemes straight to the system, unchecked. */
const EVERY_ORIGIN = ["*"];
const NO_DETECTORS = ["none"];

const isOwnPage = ({ url }) => url === "about:blank";

const HtmlView = ({ html, allowImages, onWhite, label, initialHeight, onLink }) => {
  const [height, setHeight] = useState(initialHeight);
  const revival = useWebViewRevival();
  const source = useMemo(
    () => ({ html: mailDocument({ html, allowImages, onWhite }) }),
    [html, allowImages, onWhite],
  );

  const onMessage = ({ nativeEvent }) => {
    const message = JSON.parse(nativeEvent.data);
    if (message.link) onLink(message.link);
    if (Number.isFinite(message.height)) setHeight(message.height);
  };

  return (
    <View testID="mail-frame" style={{ height: Math.min(height, MAX_HEIGHT) }}>
      <WebView
        key={revival.key}
        {...revival.handlers}
        accessibilityLabel={label}
        style={{ backgroundColor: onWhite ? tokens.paper : tokens.surface }}
        source={source}
        injectedJavaScript={WATCHER}
        onMessage={onMessage}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={isOwnPage}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        allowFileAccess={false}
        domStorageEnabled={false}
        thirdPartyCookiesEnabled={false}
        incognito
        dataDetectorTypes={NO_DETECTORS}
        automaticallyAdjustContentInsets={false}
        bounces={false}
        overScrollMode="never"
        nestedScrollEnabled={height > MAX_HEIGHT}
      />
    </View>
  );
};

export default HtmlView;
