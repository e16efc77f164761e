import type english from "../en/team";

export default {} satisfies typeof english;
