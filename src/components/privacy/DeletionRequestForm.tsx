import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestDeletion } from '../../hooks/privacy/useDeletionRequests';
import { useRole } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { requiredPassword } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { FormScreen } from '../form/FormScreen';
import { PasswordField } from '../form/PasswordField';
import { SwitchRow } from '../form/SwitchRow';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { DeletionEffects } from './DeletionEffects';

/** `onlyAdminOf` names the companies that have no other admin. */
type Props = { onlyAdminOf: string[] };

const schema = z.object({ password: requiredPassword, close_company: z.boolean() });

export function DeletionRequestForm({ onlyAdminOf }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { isAdmin } = useRole();
  const requestDeletion = useRequestDeletion();
  const form = useForm({
    schema,
    initialValues: { password: '', close_company: false },
    onSubmit: async (body) => {
      await requestDeletion.mutateAsync(body);
      showToast(t('privacy.request.sent'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('privacy.request.title')}
      form={form}
      submitLabel={t('privacy.request.submit')}
      destructive
    >
      {onlyAdminOf.length > 0 && (
        <>
          <Notice
            tone="warning"
            message={t('privacy.request.onlyAdmin', { companies: onlyAdminOf.join(', ') })}
          />
          {isAdmin && (
            <Button
              label={t('privacy.request.nameSuccessor')}
              variant="secondary"
              compact
              onPress={() => navigation.navigate('People')}
            />
          )}
          <ListCard>
            <SwitchRow
              label={t('privacy.request.closeCompany')}
              hint={t('privacy.request.closeCompanyHint')}
              {...form.bind('close_company')}
            />
          </ListCard>
        </>
      )}
      <PasswordField label={t('privacy.request.password')} {...form.bind('password')} />
      <DeletionEffects />
    </FormScreen>
  );
}
