import type * as PdfJs from "pdfjs-dist";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { sizes, spacing } from "../../../constants/theme";
import PdfPage from "./PdfPage";
import { startPdfJs } from "./startPdfJs";
import type { PdfFailure, PdfViewProps } from "./types";

interface Props extends PdfViewProps {
  scriptUrls(): Promise<string[]>;
  source(
    pdfJs: typeof PdfJs,
  ): Promise<{ data: ArrayBuffer } | { range: PdfJs.PDFDataRangeTransport }>;
}

const failureOf = (error: unknown) =>
  Object(error).name === "PasswordException" ? "locked" : "damaged";

function usePdf({ scriptUrls, source, onShown, onPage, onFailure }: Props) {
  const [opened, setOpened] = useState<{ pdf: PdfJs.PDFDocumentProxy; shape: number }>();

  const open = useEffectEvent(async (closed: AbortSignal) => {
    const fail = (failure: PdfFailure) => void (closed.aborted || onFailure(failure));
    const pdfJs = await scriptUrls()
      .then(startPdfJs)
      .catch(() => fail("noReader"));
    if (!pdfJs) return;
    try {
      const bytes = await source(pdfJs);
      if (closed.aborted) return;
      const task = pdfJs.getDocument({ ...bytes, isEvalSupported: false, disableAutoFetch: true });
      closed.addEventListener("abort", () => task.destroy());
      const pdf = await task.promise;
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      onPage(1, pdf.numPages);
      onShown();
      return { pdf, shape: width / height };
    } catch (error) {
      fail(failureOf(error));
    }
  });

  useEffect(() => {
    const closing = new AbortController();
    void open(closing.signal).then(setOpened);
    return () => closing.abort();
  }, []);
  return opened;
}

/** A PDF as a column of pages, in a browser or a WebView. */
export default function PdfPages(props: Props) {
  const { zoom, onPage, onFailure } = props;
  const opened = usePdf(props);
  const scroller = useRef<HTMLDivElement>(null);
  /** How far down and across the view is, as fractions that a change of zoom keeps. */
  const place = useRef({ down: 0, across: 0.5, page: 1 });

  function track(view: HTMLElement) {
    const { scrollTop, scrollHeight, clientHeight } = view;
    // The line that is being read moves down the view, so that the first and last pages both count.
    const line = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);
    const sheets = Array.from(view.querySelectorAll<HTMLElement>("[data-page]"));
    const page = Math.max(1, sheets.filter((sheet) => sheet.offsetTop <= line).length);
    if (page !== place.current.page) onPage(page, sheets.length);
    place.current = {
      down: scrollTop / scrollHeight,
      across: (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth,
      page,
    };
  }

  useLayoutEffect(() => {
    const view = scroller.current;
    const { down, across } = place.current;
    view?.scrollTo(across * view.scrollWidth - view.clientWidth / 2, down * view.scrollHeight);
  }, [zoom]);

  return (
    <div
      ref={scroller}
      role="document"
      tabIndex={0}
      aria-busy={!opened}
      onScroll={(event) => track(event.currentTarget)}
      style={{ inset: 0, outlineOffset: -2, overflow: "auto", position: "absolute" }}
    >
      <div
        style={{
          boxSizing: "border-box",
          display: "grid",
          gap: spacing.sm * zoom,
          margin: "auto",
          padding: spacing.sm,
          width: `calc(${zoom} * min(100%, ${sizes.wide}px))`,
        }}
      >
        {opened &&
          Array.from({ length: opened.pdf.numPages }, (_, index) => (
            <PdfPage
              key={index}
              pdf={opened.pdf}
              number={index + 1}
              likelyShape={opened.shape}
              scroller={scroller}
              onFailure={() => onFailure("damaged")}
            />
          ))}
      </div>
    </div>
  );
}
