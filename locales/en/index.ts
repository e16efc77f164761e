import account from "./account";
import badge from "./badge";
import common from "./common";
import documents from "./documents";
import field from "./field";
import statements from "./statements";
import stores from "./stores";

export default {
  account,
  badge,
  common,
  documents,
  field,
  statements,
  stores,
};
