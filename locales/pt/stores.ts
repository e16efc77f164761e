import type english from "../en/stores";

export default {} satisfies typeof english;
