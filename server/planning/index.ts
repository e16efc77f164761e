import type { Subject } from "../subject";
import { absenceHandlers } from "./absences";
import { boardHandlers } from "./board";
import { generateAhead } from "./generateAhead";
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
    ...proposalHandlers,
  ],
  jobs: [generateAhead, workOutProposal],
};
