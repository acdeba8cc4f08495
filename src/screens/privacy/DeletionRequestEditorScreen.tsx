import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { DeletionRequestForm } from '../../components/privacy/DeletionRequestForm';
import { useOwnDeletionState } from '../../hooks/privacy/useDeletionRequests';

export function DeletionRequestEditorScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('privacy.request.title')} query={useOwnDeletionState()}>
      {(state) => <DeletionRequestForm onlyAdminOf={state.only_admin_of} />}
    </RecordLoader>
  );
}
