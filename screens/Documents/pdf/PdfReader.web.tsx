import PdfPages from "./PdfPages";
import { pdfScripts } from "./scripts";
import type { PdfReaderProps } from "./types";

export default function PdfReader({ uri, ...view }: PdfReaderProps) {
  const { library, worker } = pdfScripts();
  return (
    <PdfPages
      {...view}
      scriptUrls={async () => [library.uri]}
      source={async ({ GlobalWorkerOptions }) => {
        GlobalWorkerOptions.workerSrc = worker.uri;
        return { data: await (await fetch(uri)).arrayBuffer() };
      }}
    />
  );
}
