import type { Subject } from "../subject";
import { absenceHandlers } from "./absences";
import { boardHandlers } from "./board";
import { generateAhead } from "./generate";
import { scheduleHandlers } from "./schedules";
import { weekHandlers } from "./week";

export const planning: Subject = {
  handlers: [...boardHandlers, ...weekHandlers, ...scheduleHandlers, ...absenceHandlers],
  jobs: [generateAhead],
};
