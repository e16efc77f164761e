/** People paste the code or the whole link, and a mail program may break either across lines. */
export const codeIn = (pasted: string) =>
  pasted.replace(/\s/g, "").replace(/.*[?&]code=([^&]*).*/, "$1");
