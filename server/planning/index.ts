import type { Subject } from "../subject";
import { absenceHandlers } from "./absences";
import { boardHandlers } from "./board";
import { followHolidays, generateAhead } from "./generateAhead";
import { placementHandlers } from "./placements";
import { proposalHandlers } from "./proposals/handlers";
import { workOutProposal } from "./proposals/job";
import { scheduleHandlers } from "./schedules";
import { weekHandlers } from "./week";

export const planning: Subject = {
  handlers: [
    ...boardHandlers,
    ...weekHandlers,
    ...scheduleHandlers,
    ...absenceHandlers,
    ...placementHandlers,
    ...proposalHandlers,
  ],
  jobs: [generateAhead, followHolidays, workOutProposal],
};
