// Loaded with `node --import`. Worker threads inherit that flag, so they can run TypeScript too.
import { register } from "tsx/esm/api";

register();
