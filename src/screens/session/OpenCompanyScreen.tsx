import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { CompanySwitch } from '../../components/session/CompanySwitch';
import { SessionPage } from '../../components/session/SessionPage';
import { Button } from '../../components/ui/Button';
import { useResolvedTenant } from '../../hooks/company/useCompany';
import { MeContext } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../state/store';
import { setTenant } from '../../state/tenantSlice';

type Props = ScreenProps<'OpenCompany'>;

/** Opens the company of a link or of the company list. */
export function OpenCompanyScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = use(MeContext);
  const query = useResolvedTenant(route.params.company);
  const tenant = query.data;
  const requiresSwitch = me !== null && me.tenant.code !== tenant?.code;

  useEffect(() => {
    if (!tenant || requiresSwitch) return;
    navigation.popToTop();
    dispatch(setTenant(tenant));
  }, [dispatch, navigation, requiresSwitch, tenant]);

  if (query.error?.status === 404) {
    return (
      <SessionPage title={t('session.unknownCompany')} subtitle={query.error.message}>
        <Button label={t('common.back')} variant="secondary" onPress={navigation.goBack} />
      </SessionPage>
    );
  }
  return (
    <RecordLoader title={t('session.switch.screen')} query={query}>
      {(resolvedTenant) => requiresSwitch && <CompanySwitch tenant={resolvedTenant} />}
    </RecordLoader>
  );
}
