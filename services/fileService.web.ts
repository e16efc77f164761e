import type { Download, LocalFile } from "./api/client";

const DOWNLOAD_START_MS = 60_000;

export const deviceFiles = {
  formPart: async ({ uri }: LocalFile) => (await fetch(uri)).blob(),

  fromText: (text: string, name: string): LocalFile => ({
    uri: URL.createObjectURL(new Blob([text])),
    name,
    mime: "text/csv",
  }),

  async save(download: Download) {
    const { bytes, name, mime } = await download();
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },

  /** A page has no say over the pictures in the browser's cache. */
  async forgetPictures() {},
};
