import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { Notice } from '../../components/feedback/Notice';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { NewPasswordField } from '../../components/session/NewPasswordField';
import { useChangePassword } from '../../hooks/profile/useProfile';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { newPassword } from '../../utils/passwords';
import { requiredPassword } from '../../utils/validation';

type Props = ScreenProps<'PasswordEditor'>;

const schema = z.object({ current_password: requiredPassword, new_password: newPassword });

export function PasswordEditorScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const changePassword = useChangePassword();
  const form = useForm({
    schema,
    initialValues: { current_password: '', new_password: '' },
    onSubmit: async (body) => {
      await changePassword.mutateAsync(body);
      showToast(t('session.reset.done'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('profile.password.title')} form={form}>
      <PasswordField label={t('profile.password.current')} {...form.bind('current_password')} />
      <NewPasswordField
        label={t('session.newPassword')}
        onSubmitEditing={form.submit}
        {...form.bind('new_password')}
      />
      <Notice message={t('profile.password.notice')} />
    </FormScreen>
  );
}
