import type english from "../en/imports";

export default {} satisfies typeof english;
