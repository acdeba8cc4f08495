import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useSaveAnnouncement } from '../../hooks/announcements/useAnnouncements';
import { useForm } from '../../hooks/useForm';
import { requiredName, requiredText } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';

type Props = { announcement?: Schemas['Announcement'] };

const schema = z.object({ title: requiredName, body: requiredText });

export function AnnouncementForm({ announcement }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveAnnouncement = useSaveAnnouncement(announcement?.id);
  const mode = announcement ? 'edit' : 'create';
  const form = useForm({
    schema,
    initialValues: { title: announcement?.title ?? '', body: announcement?.body ?? '' },
    onSubmit: async (body) => {
      await saveAnnouncement.mutateAsync(body);
      showToast(t(`announcements.${mode}.done`));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t(`announcements.${mode}.title`)}
      submitLabel={t(`announcements.${mode}.submit`)}
      form={form}
    >
      <TextField label={t('announcements.fields.title')} {...form.bind('title')} />
      <TextField
        label={t('announcements.fields.body')}
        multiline
        numberOfLines={10}
        {...form.bind('body')}
      />
      <Notice icon={Users} tone="brand" message={t(`announcements.${mode}.notice`)} />
    </FormScreen>
  );
}
