import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useAnonymizeMember } from '../../hooks/privacy/useDeletionRequests';
import { useForm } from '../../hooks/useForm';
import { requiredPassword } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { FormScreen } from '../form/FormScreen';
import { PasswordField } from '../form/PasswordField';
import { PersonOverview } from '../people/PersonOverview';
import { UnpaidWorkRows } from '../people/UnpaidWorkRows';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RecordExports } from './RecordExports';

type Props = { member: Schemas['Member'] };

const schema = z.object({ password: requiredPassword });

/** An admin deletes the data of a person who has no account to request it with. */
export function AnonymizationForm({ member }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const anonymizeMember = useAnonymizeMember(member.id);
  const form = useForm({
    schema,
    initialValues: { password: '' },
    onSubmit: async (body) => {
      await anonymizeMember.mutateAsync(body);
      showToast(t('privacy.anonymization.done'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('privacy.anonymization.title')}
      form={form}
      submitLabel={t('privacy.anonymization.submit')}
      destructive
    >
      <PersonOverview member={member} />
      <AppText color="textSecondary">{t('privacy.anonymization.message')}</AppText>
      <Card>
        <AppText variant="secondary">{t('privacy.anonymization.exportFirst')}</AppText>
        <RecordExports memberId={member.id} memberName={member.name} />
        <UnpaidWorkRows memberId={member.id} />
      </Card>
      <Notice tone="warning" message={t('privacy.anonymization.warning')} />
      <PasswordField label={t('privacy.request.password')} {...form.bind('password')} />
    </FormScreen>
  );
}
