import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import type { Tenant } from '../../api/types';
import { Notice } from '../../components/feedback/Notice';
import { PasswordField } from '../../components/form/PasswordField';
import { EmailField } from '../../components/form/TextField';
import { ForgotPasswordLink } from '../../components/session/ForgotPasswordLink';
import { SessionPage } from '../../components/session/SessionPage';
import { SubmitButton } from '../../components/session/SubmitButton';
import { UnsentItemsCard } from '../../components/session/UnsentItemsCard';
import { UnsentItemsNotice } from '../../components/session/UnsentItemsNotice';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { useResolvedTenant } from '../../hooks/company/useCompany';
import { useEndedSession } from '../../hooks/session/useEndedSession';
import { useSignIn } from '../../hooks/session/useSignIn';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { setTenant } from '../../state/tenantSlice';
import { requiredEmail, requiredPassword } from '../../utils/validation';

const schema = z.object({ email: requiredEmail, password: requiredPassword });

export function SignInScreen() {
  const tenant = useAppSelector((state) => state.tenant);
  return tenant && <SignInForm key={tenant.code} tenant={tenant} />;
}

function SignInForm({ tenant }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const endedSession = useEndedSession();
  const hasExpired = endedSession?.reason === 'expired';
  const passwordInput = useRef<TextInput>(null);
  const signIn = useSignIn();
  const form = useForm({
    schema,
    initialValues: { email: hasExpired ? endedSession.email : '', password: '' },
    onSubmit: (credentials) => signIn(tenant, credentials),
  });
  // The stored branding shows until the server answers, and while it cannot be reached.
  const branding = useResolvedTenant(tenant.code).data ?? tenant;

  return (
    <SessionPage
      tenant={branding}
      title={t('session.signIn.title', { name: branding.name })}
      subtitle={branding.domain ?? branding.code}
      onBack={() => dispatch(setTenant(null))}
      links={
        <LinkButton label={t('profile.privacy')} onPress={() => navigation.navigate('Privacy')} />
      }
    >
      {hasExpired && <Notice tone="warning" message={t('session.signIn.expired')} />}
      <EmailField
        label={t('session.email')}
        icon={Mail}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.bind('email')}
      />
      <PasswordField
        ref={passwordInput}
        label={t('session.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.bind('password')}
      />
      <ForgotPasswordLink email={form.values.email} tenant={branding} />
      <SubmitButton label={t('session.signIn.submit')} form={form} />
      <Button
        label={t('session.invitation.open')}
        variant="secondary"
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
      {hasExpired && <UnsentItemsCard memberId={endedSession.memberId} />}
      {endedSession && !hasExpired && <UnsentItemsNotice memberId={endedSession.memberId} />}
    </SessionPage>
  );
}
