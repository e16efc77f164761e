export type FieldParams = {
  TodayScreen: { date?: string } | undefined;
  VisitScreen: { visitId: string };
  /** `missing` is the step that has just stopped a check-out. */
  TaskScreen: { visitId: string; templateId: string; missing?: string };
  ShelfScreen: { visitId: string; templateId: string; stepId: string };
  AddVisitScreen: undefined;
  UnsentWorkScreen: undefined;
  MyVisitsScreen: undefined;
};
