import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '../../components/feedback/Notice';
import { PasswordField } from '../../components/form/PasswordField';
import { EmailField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { TenantLogo } from '../../components/ui/TenantLogo';
import { useSignIn } from '../../hooks/session/useSignIn';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { setTenant } from '../../state/tenantSlice';
import { requiredEmail, requiredPassword } from '../../utils/validation';

const schema = z.object({ email: requiredEmail, password: requiredPassword });

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tenant = useAppSelector((state) => state.tenant);
  const endedSession = useAppSelector((state) => state.session.ended);
  const signIn = useSignIn();
  const form = useForm({
    schema,
    initialValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn({ ...credentials, tenant: tenant?.code ?? '' }),
  });
  if (!tenant) return null;
  return (
    <Screen onBack={() => dispatch(setTenant(null))}>
      <ScrollBody refreshable={false}>
        <TenantLogo tenant={tenant} size={72} />
        <AppText variant="title" role="heading">
          {t('session.signIn.title', { name: tenant.name })}
        </AppText>
        {endedSession?.reason === 'expired' && (
          <Notice tone="warning" message={t('session.signIn.expired')} />
        )}
        <EmailField label={t('session.signIn.email')} icon={Mail} {...form.bind('email')} />
        <PasswordField
          label={t('session.signIn.password')}
          onSubmitEditing={form.submit}
          {...form.bind('password')}
        />
        {form.error && <Notice tone="danger" message={form.error} />}
        <Button
          label={t('session.signIn.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </ScrollBody>
    </Screen>
  );
}
