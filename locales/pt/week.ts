import type english from "../en/week";

export default {} satisfies typeof english;
