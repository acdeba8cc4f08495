import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useUpdateName } from '../../hooks/profile/useProfile';
import { useMe } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { requiredName } from '../../utils/validation';

type Props = ScreenProps<'NameEditor'>;

const schema = z.object({ name: requiredName });

export function NameEditorScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const me = useMe();
  const updateName = useUpdateName();
  const form = useForm({
    schema,
    initialValues: { name: me.name },
    onSubmit: async (body) => {
      await updateName.mutateAsync(body);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('profile.name.title')} form={form}>
      <TextField
        label={t('people.fields.name')}
        hint={t('profile.name.hint', { company: me.tenant.name })}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
        {...form.bind('name')}
      />
    </FormScreen>
  );
}
