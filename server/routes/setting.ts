export { loadPlanFacts as loadSetting, type PlanFacts as Setting } from "./planFacts";
