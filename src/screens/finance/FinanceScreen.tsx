import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FinanceSettingsButton } from '../../components/finance/FinanceSettingsButton';
import { LedgerSection } from '../../components/finance/LedgerSection';
import { InvoiceList } from '../../components/invoices/InvoiceList';
import { Screen } from '../../components/layout/Screen';
import { PayoutsSection } from '../../components/payouts/PayoutsSection';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useToday } from '../../hooks/session/useMe';
import type { TabParamList } from '../../navigation/types';
import { formatMonth } from '../../utils/dateFormats';
import { addMonths, getMonthPeriod } from '../../utils/dates';

const SECTIONS = ['ledger', 'invoices', 'payouts'] as const;

export function FinanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'FinanceTab'>>();
  const section = useRoute<RouteProp<TabParamList, 'FinanceTab'>>().params?.section ?? 'ledger';
  const [monthOffset, setMonthOffset] = useState(0);
  const period = getMonthPeriod(addMonths(useToday(), monthOffset));

  const monthStepper = (
    <PeriodStepper
      label={formatMonth(period.date_from)}
      onStep={(direction) => setMonthOffset(monthOffset + direction)}
    />
  );
  const toolbar = (
    <SegmentedControl
      label={t('finance.title')}
      options={SECTIONS.map((value) => ({ value, label: t(`finance.sections.${value}`) }))}
      value={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );
  return (
    <Screen
      title={t('finance.title')}
      actions={section === 'ledger' ? monthStepper : <FinanceSettingsButton />}
      toolbar={toolbar}
    >
      {section === 'ledger' && <LedgerSection period={period} />}
      {section === 'invoices' && <InvoiceList />}
      {section === 'payouts' && <PayoutsSection />}
    </Screen>
  );
}
