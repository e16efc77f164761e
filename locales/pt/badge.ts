import type english from "../en/badge";

export default {} satisfies typeof english;
