import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineHint } from '../../components/feedback/OfflineHint';
import { Screen } from '../../components/layout/Screen';
import { PeriodPicker } from '../../components/pickers/PeriodPicker';
import { CashFlowReport } from '../../components/reports/CashFlowReport';
import { ContractProgressReport } from '../../components/reports/ContractProgressReport';
import { HoursByPersonReport } from '../../components/reports/HoursByPersonReport';
import { StockMovementsReport } from '../../components/reports/StockMovementsReport';
import { TimeEntriesReport } from '../../components/reports/TimeEntriesReport';
import { Button } from '../../components/ui/Button';
import { ChipRow } from '../../components/ui/Chip';
import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useToday } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { getMonthPeriod } from '../../utils/dates';
import { buildReportFileName } from '../../utils/reports';

type Props = ScreenProps<'Report'>;

const REPORT_COMPONENTS = {
  'hours-by-person': HoursByPersonReport,
  'time-entries': TimeEntriesReport,
  'contract-progress': ContractProgressReport,
  'cash-flow': CashFlowReport,
  'stock-movements': StockMovementsReport,
};

export function ReportScreen({ route }: Props) {
  const { type } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const [period, setPeriod] = useState(getMonthPeriod(today));
  const download = useShareDownload(`/reports/${type}`);
  const Report = REPORT_COMPONENTS[type];

  function exportReport(): void {
    download.mutate({
      query: { ...period, format: 'csv' },
      fileName: buildReportFileName(type, period),
    });
  }

  const toolbar = (
    <ChipRow>
      <PeriodPicker value={period} onChange={setPeriod} />
    </ChipRow>
  );
  const footer = (
    <>
      <Button
        label={t('reports.export')}
        icon={Share}
        loading={download.isPending}
        disabled={!isOnline}
        onPress={exportReport}
      />
      <OfflineHint />
    </>
  );
  return (
    <Screen title={t(`reports.types.${type}.title`)} toolbar={toolbar} footer={footer}>
      <Report period={period} />
    </Screen>
  );
}
