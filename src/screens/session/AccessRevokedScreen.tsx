import { useTranslation } from 'react-i18next';

import { NoAccessPage } from '../../components/session/NoAccessPage';
import { Button } from '../../components/ui/Button';
import { useEndedSession } from '../../hooks/session/useEndedSession';
import { dismissEndReason } from '../../state/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { setTenant } from '../../state/tenantSlice';

/** Replaces the app when the signed-in member is deactivated. */
export function AccessRevokedScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tenant = useAppSelector((state) => state.tenant);
  const endedSession = useEndedSession();
  const returnToSignIn = () => dispatch(dismissEndReason());
  if (!tenant || !endedSession) return null;
  return (
    <NoAccessPage
      tenant={tenant}
      email={endedSession.email}
      memberId={endedSession.memberId}
      onBack={returnToSignIn}
    >
      <Button label={t('session.noAccess.signInAgain')} onPress={returnToSignIn} />
      <Button
        label={t('session.noAccess.otherCompany')}
        variant="secondary"
        onPress={() => dispatch(setTenant(null))}
      />
    </NoAccessPage>
  );
}
