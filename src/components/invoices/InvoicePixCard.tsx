import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { useInvoicePix } from '../../hooks/invoices/useInvoices';
import { PixCode } from '../finance/PixCode';
import { AppText } from '../ui/AppText';
import { Card, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { invoiceId: string };

export function InvoicePixCard({ invoiceId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pix = useInvoicePix(invoiceId).data;
  if (!pix) return null;
  if (pix.payload === null) {
    return (
      <ListCard>
        <ListRow
          leading={<IconBadge icon={QrCode} />}
          title={t('invoices.pix.setUp')}
          subtitle={t('invoices.pix.setUpHint')}
          onPress={() => navigation.navigate('FinanceSettings')}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('invoices.pix.title')}
      </AppText>
      <PixCode payload={pix.payload} />
    </Card>
  );
}
