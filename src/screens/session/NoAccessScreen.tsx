import { useTranslation } from 'react-i18next';

import { NoAccessPage } from '../../components/session/NoAccessPage';
import { Button } from '../../components/ui/Button';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'NoAccess'>;

export function NoAccessScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  return (
    <NoAccessPage {...route.params} onBack={navigation.popToTop}>
      <Button label={t('session.noAccess.otherAccount')} onPress={navigation.popToTop} />
      <Button
        label={t('session.invitation.open')}
        variant="secondary"
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
    </NoAccessPage>
  );
}
