import { use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { PasswordField } from '../../components/form/PasswordField';
import { CodeField } from '../../components/session/CodeField';
import { ForgotPasswordLink } from '../../components/session/ForgotPasswordLink';
import { NewPasswordField } from '../../components/session/NewPasswordField';
import { SessionPage } from '../../components/session/SessionPage';
import { SubmitButton } from '../../components/session/SubmitButton';
import { UnsentItemsNotice } from '../../components/session/UnsentItemsNotice';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { MeContext } from '../../hooks/session/useMe';
import { useStartSession } from '../../hooks/session/useSignIn';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { useRuntime } from '../../runtime';
import { parseCompanyLink } from '../../utils/companyLinks';
import { newPassword } from '../../utils/passwords';
import { requiredPassword, requiredText } from '../../utils/validation';

type Props = ScreenProps<'AcceptInvitation'>;
type Invitation = Schemas['Invitation'] & { code: string };

const codeSchema = z.object({
  code: requiredText.transform((text) => parseCompanyLink(text)?.invitation ?? text),
});
const newAccountSchema = z.object({ password: newPassword });
const existingAccountSchema = z.object({ password: requiredPassword });

export function AcceptInvitationScreen({ route }: Props) {
  const linkedCode = route.params?.code ?? '';
  return <CodeForm key={linkedCode} linkedCode={linkedCode} />;
}

function CodeForm({ linkedCode }: { linkedCode: string }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useForm({
    schema: codeSchema,
    initialValues: { code: linkedCode },
    onSubmit: async (body) =>
      setInvitation({ ...(await api.post('/auth/invitation', { body })), ...body }),
  });
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (linkedCode) submitCode();
  }, [linkedCode]);

  if (invitation) return <PasswordForm invitation={invitation} />;
  const codeField = form.bind('code');
  return (
    <SessionPage title={t('session.invitation.title')} subtitle={t('session.invitation.message')}>
      <CodeField
        label={t('session.invitation.code')}
        placeholder="XXXX-XXXX-XXXX"
        onSubmitEditing={form.submit}
        {...codeField}
        error={codeField.error ?? form.error}
      />
      <Button label={t('session.continue')} loading={form.isSubmitting} onPress={form.submit} />
    </SessionPage>
  );
}

function PasswordForm({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const startDeviceSession = useStartSession();
  const currentMemberId = use(MeContext)?.member_id;
  const { code, name, email, tenant, has_account: hasAccount } = invitation;
  const form = useForm({
    schema: hasAccount ? existingAccountSchema : newAccountSchema,
    initialValues: { password: '' },
    onSubmit: async ({ password }) => {
      const { token } = await api.post('/auth/invitation/accept', {
        body: { code, password, device_name: services.deviceName },
      });
      await startDeviceSession(token);
    },
  });
  const passwordProps = { onSubmitEditing: form.submit, ...form.bind('password') };
  return (
    <SessionPage
      tenant={tenant}
      title={t('session.invitation.welcome', { name: tenant.name })}
      subtitle={t(`session.invitation.${hasAccount ? 'existingAccount' : 'newAccount'}`)}
    >
      <ListCard>
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={email} />
      </ListCard>
      {hasAccount ? (
        <>
          <PasswordField label={t('session.invitation.currentPassword')} {...passwordProps} />
          <ForgotPasswordLink email={email} />
        </>
      ) : (
        <NewPasswordField label={t('session.invitation.choosePassword')} {...passwordProps} />
      )}
      {currentMemberId && <UnsentItemsNotice memberId={currentMemberId} />}
      <SubmitButton label={t('session.invitation.accept')} form={form} />
    </SessionPage>
  );
}
