import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { CustomerRequestForm } from '../../components/requests/CustomerRequestForm';
import { useCustomerRequest } from '../../hooks/requests/useCustomerRequests';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'CustomerRequestEditor'>;

export function CustomerRequestEditorScreen({ route }: Props) {
  return route.params ? <StoredRequestEditor id={route.params.id} /> : <CustomerRequestForm />;
}

function StoredRequestEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('requests.edit')} query={useCustomerRequest(id)}>
      {(request) => <CustomerRequestForm request={request} />}
    </RecordLoader>
  );
}
