import type english from "../en/proposals";

export default {} satisfies typeof english;
