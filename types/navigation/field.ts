export type FieldParams = {
  TodayScreen: { date?: string } | undefined;
  VisitScreen: { visitId: string };
  UnsentWorkScreen: undefined;
  MyVisitsScreen: undefined;
};
