import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useSaveOrder } from '../../hooks/orders/useOrders';
import { useForm } from '../../hooks/useForm';
import { noLocationDraft } from '../../utils/locationDraft';
import type { Order } from '../../utils/orders';
import { optionalChoice, optionalName, optionalText, requiredName } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { LocationChoiceField } from '../locations/LocationChoiceField';
import { ContractPicker } from '../pickers/ContractPicker';
import { ContactField } from './ContactField';
import { MoveShiftsField } from './MoveShiftsField';
import { TechniciansField } from './TechniciansField';

/** Edits `order`, converts `request`, or creates an order. */
type Props = { order?: Order; request?: Schemas['CustomerRequest'] };

const schema = z.object({
  customer: requiredName,
  contact: optionalName,
  description: optionalText,
  location_id: optionalChoice,
  has_location_draft: noLocationDraft,
  move_future_shifts: z.boolean(),
  contract_id: optionalChoice,
  technician_ids: z.array(z.string()),
});

export function OrderForm({ order, request }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveOrder = useSaveOrder({ id: order?.id, requestId: request?.id });
  const [initialValues] = useState({
    customer: (order ?? request)?.customer ?? '',
    contact: (order ?? request)?.contact ?? '',
    description: (order ?? request)?.description ?? '',
    location_id: order?.location_id ?? null,
    has_location_draft: false,
    move_future_shifts: true,
    contract_id: order?.contract_id ?? null,
    technician_ids: order?.technicians.map(({ id }) => id) ?? [],
  });
  const form = useForm({
    schema,
    initialValues,
    onSubmit: async ({ technician_ids, has_location_draft: _hasLocationDraft, ...values }) => {
      // An untouched list is left out, so that a technician assigned meanwhile by a shift stays.
      const isTeamChanged = technician_ids.join() !== initialValues.technician_ids.join();
      const { id, number } = await saveOrder.mutateAsync(
        isTeamChanged ? { ...values, technician_ids } : values,
      );
      showToast(t(order ? 'orders.saved' : 'orders.created', { number }));
      if (order) navigation.goBack();
      else navigation.dispatch(StackActions.replace('OrderDetail', { id }));
    },
  });
  const locationId = form.values.location_id;

  return (
    <FormScreen
      title={order ? t('orders.edit') : t('orders.create')}
      submitLabel={order ? undefined : t('orders.submit')}
      form={form}
    >
      {request && <Notice tone="brand" message={t('orders.carriedOver')} />}
      <TextField
        label={t('orders.fields.customer')}
        autoCapitalize="words"
        {...form.bind('customer')}
      />
      <ContactField {...form.bind('contact')} />
      <TextField
        label={t('orders.fields.description')}
        optional
        multiline
        {...form.bind('description')}
      />
      <LocationChoiceField
        draft={form.bind('has_location_draft')}
        optional
        valueLabel={order?.location?.name}
        {...form.bind('location_id')}
      />
      {order && locationId && locationId !== order.location_id && (
        <MoveShiftsField order={order} {...form.bind('move_future_shifts')} />
      )}
      <ContractPicker optional valueLabel={order?.contract_name} {...form.bind('contract_id')} />
      <TechniciansField {...form.bind('technician_ids')} />
    </FormScreen>
  );
}
