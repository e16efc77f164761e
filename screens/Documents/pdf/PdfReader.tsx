import { WebView } from "react-native-webview";
import type { PdfReaderProps } from "./types";

/** iOS draws a PDF natively, with its own zoom and page count. */
export default function PdfReader({ uri, onShown, onFailure }: PdfReaderProps) {
  return (
    <WebView
      testID="pdf"
      source={{ uri }}
      originWhitelist={["file://*"]}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      onLoad={() => onShown()}
      onError={() => onFailure("damaged")}
    />
  );
}
