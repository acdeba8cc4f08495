import { useTranslation } from 'react-i18next';

import { InvoiceList } from '../../components/invoices/InvoiceList';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'Invoices'>;

export function InvoicesScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={t('invoices.ofContract')}>
      <InvoiceList contractId={route.params.contract_id} />
    </Screen>
  );
}
