import type { ReportType } from '../../utils/reports';

export type ReportRoutes = {
  Reports: undefined;
  Report: { type: ReportType };
  Assistant: undefined;
};
