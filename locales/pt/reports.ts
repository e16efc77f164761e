import type english from "../en/reports";

export default {} satisfies typeof english;
