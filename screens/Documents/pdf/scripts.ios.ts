/** iOS draws a PDF by itself, so its app ships without pdf.js. */
export function fetchPdfScriptsAhead() {}
