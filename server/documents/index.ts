import { forgetUncitedUploads } from "../media/uncited";
import type { Subject } from "../subject";
import { recordHandlers } from "./records";
import { viewHandlers } from "./views";

export const documents: Subject = {
  handlers: [...viewHandlers, ...recordHandlers],
  jobs: [forgetUncitedUploads],
};
