import { ReportScreen } from '../../screens/reports/ReportScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { Domain } from '../domain';

export const reports: Domain = {
  screens: { Reports: ReportsScreen, Report: ReportScreen },
};
