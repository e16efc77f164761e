import { File } from "expo-file-system";
import { readAsStringAsync } from "expo-file-system/legacy";
import { useEffect, useEffectEvent, useState } from "react";
import PdfWebPage from "./PdfWebPage";
import { pdfScripts } from "./scripts";
import type { PdfReaderProps } from "./types";

const START_PATIENCE_MS = 20_000;

/**
 * The page reads its props as it loads, but react-native-webview on Android hands them over only
 * after it has loaded. The page's scripts are then run once more.
 */
const START_WITH_PROPS = `
  function startAgain() {
    if (!ReactNativeWebView.injectedObjectJson) return setTimeout(startAgain, 10);
    var body = document.body;
    body.replaceChildren(document.createRange().createContextualFragment(body.innerHTML));
  }
  if (!ReactNativeWebView.injectedObjectJson) startAgain();
`;

const readScripts = () =>
  Promise.all(
    Object.values(pdfScripts()).map(async (script) => {
      const { localUri, uri } = await script.downloadAsync();
      return readAsStringAsync(localUri ?? uri);
    }),
  );

/** Android's WebView cannot show a PDF by itself, so pdf.js draws it there. */
export default function PdfReader({ uri, ...view }: PdfReaderProps) {
  const [started, setStarted] = useState(false);
  const giveUp = useEffectEvent(() => view.onFailure("noReader"));

  // A WebView that is too old to run the page reports nothing.
  useEffect(() => {
    if (started) return;
    const timer = setTimeout(() => giveUp(), START_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [started]);

  return (
    <PdfWebPage
      {...view}
      bytes={new File(uri).size}
      readScripts={() => {
        setStarted(true);
        return readScripts();
      }}
      readBase64={(position, length) =>
        readAsStringAsync(uri, { encoding: "base64", position, length })
      }
      dom={{
        useExpoDOMWebView: false,
        injectedJavaScript: START_WITH_PROPS,
        testID: "pdf",
        onError: () => view.onFailure("noReader"),
      }}
    />
  );
}
