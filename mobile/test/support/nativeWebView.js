import { useImperativeHandle } from "react";
import { View } from "react-native";

/** What the app has posted into any web view, parsed. */
export const posted = [];

/** Stands in for react-native-webview: a view that holds the props, and records what is posted to its page. */
export const WebView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ postMessage: (text) => posted.push(JSON.parse(text)) }));
  return <View testID="web-view" {...props} />;
};

/** The event that a page's `ReactNativeWebView.postMessage` gives. */
export const fromPage = (message) => ({ nativeEvent: { data: JSON.stringify(message) } });
