import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { DeletionRequestRow } from '../../components/privacy/DeletionRequestRow';
import { useDeletionRequests } from '../../hooks/privacy/useDeletionRequests';

export function DeletionRequestsScreen() {
  const { t } = useTranslation();
  const query = useDeletionRequests();
  return (
    <Screen title={t('privacy.requests.title')}>
      <PagedList
        query={query}
        header={query.data?.length ? <Notice message={t('privacy.requests.notice')} /> : null}
        grouping={{
          getKey: (request) => request.status,
          describe: (status) => ({
            title: t(`privacy.requests.${status as 'open' | 'completed'}.title`),
          }),
        }}
        renderRow={(request) => <DeletionRequestRow request={request} />}
        empty={{
          icon: ShieldCheck,
          title: t('privacy.requests.empty.title'),
          message: t('privacy.requests.empty.message'),
        }}
      />
    </Screen>
  );
}
