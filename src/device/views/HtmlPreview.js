import { useState } from "react";
import { WebView } from "react-native-webview";

const isInlineDocument = ({ url }) => url.startsWith("about:");

/** Shows static HTML. It runs no script and follows no link. */
export function HtmlPreview({ html, style, accessibilityLabel }) {
  // The system can end the web content process, as in the background. That view stays blank, so it is replaced.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount((count) => count + 1);

  return (
    <WebView
      key={restartCount}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      source={{ html }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={isInlineDocument}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      containerStyle={style}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
