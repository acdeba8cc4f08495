import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { MemberLoader } from '../../components/people/MemberLoader';
import { AnonymizationForm } from '../../components/privacy/AnonymizationForm';
import { DeletionRequestForm } from '../../components/privacy/DeletionRequestForm';
import { useOwnDeletionState } from '../../hooks/privacy/useDeletionRequests';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'DeletionRequestEditor'>;

export function DeletionRequestEditorScreen({ route }: Props) {
  const { t } = useTranslation();
  if (!route.params) return <OwnRequestEditor />;
  return (
    <MemberLoader id={route.params.member_id} title={t('privacy.anonymization.title')}>
      {(member) => <AnonymizationForm member={member} />}
    </MemberLoader>
  );
}

function OwnRequestEditor() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('privacy.request.title')} query={useOwnDeletionState()}>
      {(state) => <DeletionRequestForm onlyAdminOf={state.only_admin_of} />}
    </RecordLoader>
  );
}
