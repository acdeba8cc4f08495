import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useSaveCustomerRequest } from '../../hooks/requests/useCustomerRequests';
import { useForm } from '../../hooks/useForm';
import { optionalName, requiredName, requiredText } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { ContactField } from '../orders/ContactField';

type Props = { request?: Schemas['CustomerRequest'] };

const schema = z.object({
  customer: requiredName,
  contact: optionalName,
  description: requiredText,
});

export function CustomerRequestForm({ request }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveRequest = useSaveCustomerRequest(request?.id);
  const form = useForm({
    schema,
    initialValues: {
      customer: request?.customer ?? '',
      contact: request?.contact ?? '',
      description: request?.description ?? '',
    },
    onSubmit: async (body) => {
      const { id } = await saveRequest.mutateAsync(body);
      showToast(t('requests.saved'));
      if (request) navigation.goBack();
      else navigation.dispatch(StackActions.replace('CustomerRequestDetail', { id }));
    },
  });
  return (
    <FormScreen title={request ? t('requests.edit') : t('requests.create')} form={form}>
      <TextField
        label={t('orders.fields.customer')}
        autoCapitalize="words"
        autoFocus={!request}
        {...form.bind('customer')}
      />
      <ContactField {...form.bind('contact')} />
      <TextField label={t('requests.description')} multiline {...form.bind('description')} />
    </FormScreen>
  );
}
