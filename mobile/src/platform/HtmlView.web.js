import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { MAX_HEIGHT, MIN_SCALE, mailDocument } from "./mailDocument";

/**
 * The frame may run no script. It shares the app's origin only so that the app can measure it. Pop-ups are for
 * Safari, which calls no listener in such a frame and so opens links by itself.
 */
const HtmlView = ({ html, allowImages, onWhite, label, initialHeight, onLink }) => {
  const frame = useRef(null);
  const width = useRef(0);
  const [height, setHeight] = useState(initialHeight);
  const page = useMemo(() => mailDocument({ html, allowImages, onWhite }), [html, allowImages, onWhite]);

  const fit = () => {
    const mail = frame.current?.contentDocument?.getElementById("mail");
    if (!mail || !frame.current.clientWidth) return;
    mail.style.zoom = 1;
    mail.style.zoom = Math.max(MIN_SCALE, Math.min(1, mail.clientWidth / mail.scrollWidth));
    setHeight(Math.ceil(mail.parentElement.getBoundingClientRect().height));
  };

  const onClick = (event) => {
    const link = event.target.closest("[href]");
    if (!link) return;
    event.preventDefault();
    onLink(link.getAttribute("href"));
  };

  const onLoad = () => {
    frame.current.contentDocument?.addEventListener("click", onClick);
    fit();
  };

  // Not on a new height: mail sized in `vh` would grow forever.
  const onLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width !== width.current) fit();
    width.current = layout.width;
  };

  return (
    <View onLayout={onLayout} style={{ height: Math.min(height, MAX_HEIGHT) }}>
      <iframe
        ref={frame}
        title={label}
        sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
        srcDoc={page}
        onLoad={onLoad}
        style={{ border: 0, width: "100%", height: "100%" }}
      />
    </View>
  );
};

export default HtmlView;
