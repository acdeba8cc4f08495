export type SchedulingRoutes = {
  ShiftDetail: { id: string };
  ShiftEditor: { id?: string; order_id?: string; member_id?: string } | undefined;
  Locations: undefined;
  LocationDetail: { id: string };
  LocationEditor: { id: string } | undefined;
};
