export type WeekParams = {
  WeekBoardScreen: { from?: string; team?: string; q?: string } | undefined;
  SchedulesScreen: { promoterId?: string; team?: string } | undefined;
  AbsenceScreen: { promoterId?: string; from?: string; to?: string } | undefined;
};
