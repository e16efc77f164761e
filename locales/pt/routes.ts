import type english from "../en/routes";

export default {} satisfies typeof english;
