import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Tenant } from '../../api/types';
import { useOwnCompanies } from '../../hooks/profile/useProfile';
import { useMe } from '../../hooks/session/useMe';
import { useSignIn } from '../../hooks/session/useSignIn';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch } from '../../state/store';
import { setTenant } from '../../state/tenantSlice';
import { requiredPassword } from '../../utils/validation';
import { PasswordField } from '../form/PasswordField';
import { RecordLoader } from '../layout/RecordLoader';
import { Button } from '../ui/Button';
import { NoAccessPage } from './NoAccessPage';
import { SessionPage } from './SessionPage';
import { SubmitButton } from './SubmitButton';
import { UnsentItemsNotice } from './UnsentItemsNotice';

type Props = { tenant: Tenant };

const schema = z.object({ password: requiredPassword });

/** Takes a signed-in person to `tenant`, or says that they have no access to it. */
export function CompanySwitch({ tenant }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('session.switch.screen')} query={useOwnCompanies()}>
      {(companies) =>
        companies.some(({ code }) => code === tenant.code) ? (
          <SwitchForm tenant={tenant} />
        ) : (
          <SwitchRefusal tenant={tenant} />
        )
      }
    </RecordLoader>
  );
}

function SwitchForm({ tenant }: Props) {
  const { t } = useTranslation();
  const { email, member_id: memberId } = useMe();
  const signIn = useSignIn();
  const form = useForm({
    schema,
    initialValues: { password: '' },
    onSubmit: ({ password }) => signIn(tenant, { email, password }),
  });
  return (
    <SessionPage
      tenant={tenant}
      title={t('session.signIn.title', { name: tenant.name })}
      subtitle={t('session.switch.message', { email })}
    >
      <UnsentItemsNotice memberId={memberId} />
      <PasswordField
        label={t('session.password')}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.bind('password')}
      />
      <SubmitButton label={t('session.signIn.submit')} form={form} />
    </SessionPage>
  );
}

function SwitchRefusal({ tenant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const signOut = useSignOut();

  async function changeAccount(): Promise<void> {
    if (await signOut()) dispatch(setTenant(tenant));
  }

  return (
    <NoAccessPage tenant={tenant} email={me.email}>
      <Button
        label={t('session.noAccess.returnTo', { name: me.tenant.name })}
        onPress={navigation.goBack}
      />
      <Button
        label={t('session.noAccess.otherAccount')}
        variant="secondary"
        onPress={changeAccount}
      />
    </NoAccessPage>
  );
}
