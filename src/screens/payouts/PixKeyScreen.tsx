import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { PixKeyForm } from '../../components/payouts/PixKeyForm';
import { usePixKey } from '../../hooks/payouts/usePix';

export function PixKeyScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('payouts.pixKey.title')} query={usePixKey()}>
      {({ key }) => <PixKeyForm storedKey={key} />}
    </RecordLoader>
  );
}
