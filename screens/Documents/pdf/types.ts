/** A damaged file, one with a password, or pdf.js itself not starting. */
export type PdfFailure = "damaged" | "locked" | "noReader";

export interface PdfViewProps {
  /** 1 fits a page to the width. */
  zoom: number;
  onShown(): void;
  onPage(number: number, total: number): void;
  onFailure(failure: PdfFailure): void;
}

export interface PdfReaderProps extends PdfViewProps {
  /** Of a file on the device. */
  uri: string;
}
