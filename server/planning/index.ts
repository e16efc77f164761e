import type { Subject } from "../subject";
import { absenceHandlers } from "./absences";
import { boardHandlers } from "./board";
import { followHolidays, generateAhead } from "./generateAhead";
import { placementHandlers } from "./placements";
import { proposalHandlers } from "./proposals/handlers";
import { workOutProposal } from "./proposals/job";
import { scheduleHandlers } from "./schedules";
import { unplannedShares } from "./shares";
import { weekHandlers } from "./week";

export const planning: Subject = {
  handlers: [
    ...boardHandlers,
    ...weekHandlers,
    unplannedShares,
    ...scheduleHandlers,
    ...absenceHandlers,
    ...placementHandlers,
    ...proposalHandlers,
  ],
  jobs: [generateAhead, followHolidays, workOutProposal],
};
