import { useState } from "react";
import { View } from "react-native";

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="width=(\d+)/;

/** An iframe, scaled to the HTML's viewport width as a phone's WebView scales it. */
export function BrowserHtmlPreview({ html, style, accessibilityLabel }) {
  const [layout, setLayout] = useState(null);
  const viewportWidth = Number(html.match(VIEWPORT_WIDTH_PATTERN)?.[1] ?? layout?.width);
  const scale = layout?.width / viewportWidth;

  return (
    <View style={[{ overflow: "hidden" }, style]} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          style={{
            position: "absolute",
            border: 0,
            width: viewportWidth,
            height: layout.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: "top left",
          }}
        />
      )}
    </View>
  );
}
