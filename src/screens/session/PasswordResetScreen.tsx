import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { EmailField } from '../../components/form/TextField';
import { CodeField } from '../../components/session/CodeField';
import { NewPasswordField } from '../../components/session/NewPasswordField';
import { SessionPage } from '../../components/session/SessionPage';
import { SubmitButton } from '../../components/session/SubmitButton';
import { LinkButton } from '../../components/ui/LinkButton';
import { Row } from '../../components/ui/Stack';
import { useSignIn } from '../../hooks/session/useSignIn';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { useRuntime } from '../../runtime';
import { newPassword } from '../../utils/passwords';
import { requiredEmail, requiredName } from '../../utils/validation';

type Props = ScreenProps<'PasswordReset'>;

const requestSchema = z.object({ email: requiredEmail });
const confirmationSchema = z.object({ code: requiredName, password: newPassword });

export function PasswordResetScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { runAction, showToast } = useFeedback();
  const signIn = useSignIn();
  const { tenant } = route.params;
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  const requestForm = useForm({
    schema: requestSchema,
    initialValues: { email: route.params.email },
    onSubmit: async (body) => {
      await api.post('/auth/reset', { body });
      setIsCodeRequested(true);
    },
  });
  const email = requestForm.values.email.trim();
  const confirmationForm = useForm({
    schema: confirmationSchema,
    initialValues: { code: '', password: '' },
    onSubmit: async ({ code, password }) => {
      await api.post('/auth/reset/confirm', { body: { email, code, password } });
      showToast(t('session.reset.done'));
      // The code is used, so a failed sign-in continues on the previous screen.
      if (tenant) await signIn(tenant, { email, password }).catch(navigation.goBack);
      else navigation.goBack();
    },
  });

  function resendCode(): void {
    void runAction(() => api.post('/auth/reset', { body: { email } }), t('session.reset.resent'));
  }

  if (!isCodeRequested) {
    return (
      <SessionPage
        key="request"
        tenant={tenant}
        title={t('session.reset.title')}
        subtitle={t('session.reset.message')}
      >
        <EmailField
          label={t('session.reset.email')}
          icon={Mail}
          onSubmitEditing={requestForm.submit}
          {...requestForm.bind('email')}
        />
        <SubmitButton label={t('session.reset.send')} form={requestForm} />
      </SessionPage>
    );
  }
  return (
    <SessionPage
      key="confirmation"
      tenant={tenant}
      title={t('session.reset.sentTitle')}
      subtitle={t('session.reset.sentMessage', { email })}
      onBack={() => setIsCodeRequested(false)}
    >
      <CodeField
        label={t('session.reset.code')}
        placeholder="XXXX-XXXX"
        {...confirmationForm.bind('code')}
      />
      <NewPasswordField
        label={t('session.newPassword')}
        onSubmitEditing={confirmationForm.submit}
        {...confirmationForm.bind('password')}
      />
      <SubmitButton label={t('session.reset.submit')} form={confirmationForm} />
      <Row justify="center">
        <LinkButton label={t('session.reset.resend')} onPress={resendCode} />
      </Row>
    </SessionPage>
  );
}
