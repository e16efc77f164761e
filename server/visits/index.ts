import type { Subject } from "../subject";
import { decisionHandlers } from "./decisions";
import { download } from "./download";
import { lastSeen } from "./lastSeen";
import { checkPhotoAge, recheckPhotoAge } from "./photoAge";
import { secondRecordHandlers } from "./secondRecord";
import { midnightSweep } from "./sweep";
import { syncHandlers } from "./sync";
import { ownStores, today } from "./today";

export const visits: Subject = {
  handlers: [
    today,
    ownStores,
    lastSeen,
    ...syncHandlers,
    ...decisionHandlers,
    ...secondRecordHandlers,
    download,
  ],
  jobs: [midnightSweep, checkPhotoAge, recheckPhotoAge],
};
