import type english from "../en/field";

export default {} satisfies typeof english;
