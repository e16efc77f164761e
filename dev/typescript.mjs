// Loaded with `node --import`. Worker threads inherit that flag, so they can run TypeScript too.
import { register as registerForRequire } from "tsx/cjs/api";
import { register as registerForImport } from "tsx/esm/api";

registerForRequire();
registerForImport();
