export type ShiftPrefill = {
  order_id?: string;
  member_id?: string;
  location_id?: string;
  date?: string;
  start?: string;
};

export type SchedulingRoutes = {
  ShiftDetail: { id: string };
  ShiftEditor: ({ id?: string } & ShiftPrefill) | undefined;
  Locations: undefined;
  LocationDetail: { id: string };
  LocationEditor: { id: string } | undefined;
};
