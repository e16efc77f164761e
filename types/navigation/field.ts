export type FieldParams = {
  TodayScreen: undefined;
  VisitScreen: { visitId: string };
  UnsentWorkScreen: undefined;
  MyVisitsScreen: undefined;
};
