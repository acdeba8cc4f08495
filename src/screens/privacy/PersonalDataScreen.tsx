import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DeletionEffects } from '../../components/privacy/DeletionEffects';
import { DownloadCard } from '../../components/privacy/DownloadCard';
import { OwnRequestCard } from '../../components/privacy/OwnRequestCard';
import { Button } from '../../components/ui/Button';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useOwnDeletionState } from '../../hooks/privacy/useDeletionRequests';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'PersonalData'>;

export function PersonalDataScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const requestButton = (
    <Button
      label={t('privacy.request.open')}
      icon={Trash}
      variant="danger"
      onPress={() => navigation.navigate('DeletionRequestEditor')}
    />
  );
  return (
    <RecordLoader title={t('privacy.personalData')} query={useOwnDeletionState()}>
      {({ request, company_count: companyCount }) => (
        <Screen title={t('privacy.personalData')} footer={!request && requestButton}>
          <ScrollBody>
            {request && <OwnRequestCard request={request} />}
            <DownloadCard companyCount={companyCount} />
            <SectionHeading title={t('privacy.effects.title')} />
            <DeletionEffects />
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
