import type english from "../en/documents";

export default {} satisfies typeof english;
