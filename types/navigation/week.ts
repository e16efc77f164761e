export type WeekParams = {
  WeekBoardScreen: { from?: string; team?: string; q?: string; place?: "waiting" } | undefined;
  SchedulesScreen: { promoterId?: string; team?: string } | undefined;
  ScheduleEditorScreen: { scheduleId?: string } | undefined;
  AbsenceScreen:
    { absenceId?: string; promoterId?: string; from?: string; to?: string } | undefined;
};
