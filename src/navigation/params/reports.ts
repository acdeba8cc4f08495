export type ReportRoutes = {
  Reports: undefined;
  Assistant: undefined;
};
