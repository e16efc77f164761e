// A browser's first date format is slow, since it reads the list of locales, and Today needs one.
// A worker has that list read on another core while the page loads the app.
if (globalThis.document) {
  new Worker(document.currentScript.src);
} else {
  new Intl.DateTimeFormat("en-GB", { hour: "2-digit", timeZone: "Europe/London" }).format();
  new Intl.DateTimeFormat(undefined, { month: "long" }).format();
  new Intl.NumberFormat().format(0);
  close();
}
