import { useReducer } from "react";
import { WebView } from "react-native-webview";

/** Fills its parent with `html`, which the user can scroll and zoom. */
function HtmlView({ html, label }) {
  // The system can end the page's process while the app is in the background, which leaves the view blank.
  const [mountCount, remount] = useReducer((count) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      source={{ html }}
      // The library requires this value for an `html` source.
      originWhitelist={["*"]}
      accessibilityLabel={label}
      style={{ backgroundColor: "transparent" }}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
    />
  );
}

export const webView = { HtmlView };
