"use dom";

import type { DOMProps } from "expo/dom";
import PdfPages from "./PdfPages";
import type { PdfViewProps } from "./types";

/** pdf.js decodes scanned JPEG 2000 pages with WebAssembly. */
const NO_NETWORK = "default-src blob: data: 'wasm-unsafe-eval'; style-src 'unsafe-inline'";

interface Props extends PdfViewProps {
  bytes: number;
  readScripts(): Promise<string[]>;
  readBase64(position: number, length: number): Promise<string>;
  dom?: DOMProps;
}

const asUrl = (script: string) =>
  URL.createObjectURL(new Blob([script], { type: "text/javascript" }));
const decode = (base64: string) => Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));

/** The page inside Android's WebView. It holds no token, and asks the app for the parts of the file that it needs. */
export default function PdfWebPage({ bytes, readScripts, readBase64, ...view }: Props) {
  return (
    <>
      <meta httpEquiv="Content-Security-Policy" content={NO_NETWORK} />
      <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=yes" />
      <PdfPages
        {...view}
        scriptUrls={async () => (await readScripts()).map(asUrl)}
        source={async ({ PDFDataRangeTransport }) => {
          const range = new PDFDataRangeTransport(bytes, null);
          range.requestDataRange = (begin, end) =>
            readBase64(begin, end - begin).then(
              (part) => range.onDataRange(begin, decode(part)),
              () => view.onFailure("damaged"),
            );
          return { range };
        }}
      />
    </>
  );
}
