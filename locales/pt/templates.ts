import type english from "../en/templates";

export default {} satisfies typeof english;
