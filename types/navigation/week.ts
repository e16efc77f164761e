export type WeekParams = {
  WeekBoardScreen: undefined;
  SchedulesScreen: undefined;
  AbsenceScreen: { promoterId?: string } | undefined;
};
