import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ContactRow } from '../../components/orders/ContactRow';
import { OrderHeading } from '../../components/orders/OrderHeading';
import { CustomerRequestFooter } from '../../components/requests/CustomerRequestFooter';
import { REQUEST_APPEARANCES } from '../../components/requests/CustomerRequestRow';
import { ListCard } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { StatusPill } from '../../components/ui/StatusPill';
import { useCustomerRequest } from '../../hooks/requests/useCustomerRequests';
import { useTimeZone } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { formatInstant } from '../../utils/dateFormats';

type Props = ScreenProps<'CustomerRequestDetail'>;

export function CustomerRequestDetailScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { id } = route.params;
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('requests.edit')}
      onPress={() => navigation.navigate('CustomerRequestEditor', { id })}
    />
  );
  return (
    <RecordLoader title={t('requests.request')} query={useCustomerRequest(id)}>
      {(request) => (
        <Screen
          title={t('requests.request')}
          actions={request.status === 'new' && editButton}
          footer={<CustomerRequestFooter request={request} />}
        >
          <ScrollBody>
            <OrderHeading customer={request.customer} description={request.description}>
              <StatusPill
                label={t(`requests.status.${request.status}`)}
                {...REQUEST_APPEARANCES[request.status]}
              />
            </OrderHeading>
            <ListCard>
              {request.contact ? <ContactRow contact={request.contact} /> : null}
              <ListRow
                title={formatInstant(request.created_at, timeZone)}
                subtitle={t('requests.receivedAt')}
                leading={<IconBadge icon={Clock} tone="neutral" />}
              />
            </ListCard>
            {request.close_reason ? (
              <Notice message={t('requests.close.summary', { reason: request.close_reason })} />
            ) : null}
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
