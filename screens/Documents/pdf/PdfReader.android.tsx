import { File } from "expo-file-system";
import { readAsStringAsync } from "expo-file-system/legacy";
import PdfWebPage from "./PdfWebPage";
import { pdfScripts } from "./scripts";
import type { PdfReaderProps } from "./types";

const readScripts = () =>
  Promise.all(
    Object.values(pdfScripts()).map(async (script) => {
      const { localUri, uri } = await script.downloadAsync();
      return readAsStringAsync(localUri ?? uri);
    }),
  );

/** Android's WebView cannot show a PDF by itself, so pdf.js draws it there. */
export default function PdfReader({ uri, ...view }: PdfReaderProps) {
  return (
    <PdfWebPage
      {...view}
      bytes={new File(uri).size}
      readScripts={readScripts}
      readBase64={(position, length) =>
        readAsStringAsync(uri, { encoding: "base64", position, length })
      }
      dom={{ useExpoDOMWebView: false, testID: "pdf", onError: () => view.onFailure("noReader") }}
    />
  );
}
