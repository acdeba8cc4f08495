import { useTranslation } from 'react-i18next';

import { FinanceSettingsForm } from '../../components/finance/FinanceSettingsForm';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useFinanceSettings } from '../../hooks/finance/useLedger';

export function FinanceSettingsScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.settings.title')} query={useFinanceSettings()}>
      {(settings) => <FinanceSettingsForm settings={settings} />}
    </RecordLoader>
  );
}
