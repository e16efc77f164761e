import type { PDFDocumentProxy, PDFPageProxy, RenderTask } from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { colors, shadows } from "../../../constants/theme";

/** A narrow page is drawn up to twice as wide, to stay sharp when pinched; none larger than a cheap phone can hold. */
const CANVAS = { sharpWidth: 1400, mostPixels: 8_000_000 };

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  /** Width over height, until the page's own is known. */
  likelyShape: number;
  scroller: RefObject<HTMLElement | null>;
  onFailure(): void;
}

/** One page. It is drawn only while it is near the view, and gives its memory back afterwards. */
export default function PdfPage({ pdf, number, likelyShape, scroller, onFailure }: Props) {
  const sheet = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const [pixelsWide, setPixelsWide] = useState(0);
  const [shape, setShape] = useState(likelyShape);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setNear(entries[entries.length - 1].isIntersecting),
      {
        root: scroller.current,
        rootMargin: "50% 0px",
      },
    );
    const sizer = new ResizeObserver(([{ contentRect }]) =>
      setPixelsWide(contentRect.width * devicePixelRatio),
    );
    for (const each of [observer, sizer]) if (sheet.current) each.observe(sheet.current);
    return () => [observer, sizer].forEach((each) => each.disconnect());
  }, [scroller]);

  useEffect(() => {
    const holder = sheet.current;
    if (!near || !pixelsWide || !holder) return;
    const canvas = document.createElement("canvas");
    const wanted = Math.max(pixelsWide, Math.min(CANVAS.sharpWidth, 2 * pixelsWide));
    let page: PDFPageProxy | undefined;
    let drawing: RenderTask | undefined;

    async function draw() {
      page = await pdf.getPage(number);
      const canvasContext = canvas.isConnected && canvas.getContext("2d");
      if (!canvasContext) return;
      const { width, height } = page.getViewport({ scale: 1 });
      const scale = Math.min(wanted / width, Math.sqrt(CANVAS.mostPixels / (width * height)));
      setShape(width / height);
      Object.assign(canvas, { width: width * scale, height: height * scale });
      drawing = page.render({ canvasContext, viewport: page.getViewport({ scale }) });
      await drawing.promise;
      // What a canvas holds is what a screen reader says.
      const { items } = await page.getTextContent();
      canvas.textContent = items.map((item) => ("str" in item ? item.str : "")).join(" ");
    }

    Object.assign(canvas.style, { position: "absolute", width: "100%", height: "100%" });
    holder.append(canvas);
    draw().catch(() => canvas.isConnected && fail());
    return () => {
      drawing?.cancel();
      page?.cleanup();
      canvas.remove();
      canvas.width = 0;
    };
  }, [pdf, number, near, pixelsWide]);

  return (
    <div
      ref={sheet}
      data-page={number}
      style={{
        aspectRatio: shape,
        background: colors.card,
        boxShadow: shadows.raised,
        position: "relative",
      }}
    />
  );
}
