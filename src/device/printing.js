import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { serializeCalls, enforceTimeout } from "./asyncControl";

const PRINT_TIMEOUT_MS = 60_000;

// iOS takes margins as an option and Android as CSS. Given both, iOS would apply both.
function applyMargins(html, marginPt) {
  if (Platform.OS === "ios") {
    return { html, margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt } };
  }
  return { html: html.replace("</head>", `<style>@page { margin: ${marginPt}pt; }</style></head>`) };
}

async function printToFile({ html, widthPt, heightPt, marginPt }) {
  const options = { ...applyMargins(html, marginPt), width: widthPt, height: heightPt, textZoom: 100 };
  const result = await enforceTimeout(printToFileAsync(options), {
    timeoutMs: PRINT_TIMEOUT_MS,
    operationName: "printToFileAsync",
  });
  return result.uri;
}

// Concurrent print jobs never finish on Android.
export const printing = { printToFile: serializeCalls(printToFile) };
