import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useClientId } from '../../hooks/api/useClientId';
import { useOrderOptions } from '../../hooks/orders/useOrderOptions';
import { useMe, useRole, useToday } from '../../hooks/session/useMe';
import { useCheckIn } from '../../hooks/timesheets/useCheckIn';
import { useEntryPrice } from '../../hooks/timesheets/useEntryPrice';
import { useSaveTimeEntry } from '../../hooks/timesheets/useSaveTimeEntry';
import { useForm } from '../../hooks/useForm';
import type { TimeEntryPrefill } from '../../navigation/types';
import { addDays } from '../../utils/dates';
import {
  buildInitialValues,
  findIntervalError,
  getCheckInCoordinates,
  parseQuantity,
  timeEntrySchema,
} from '../../utils/timeEntryForm';
import { calculateWorkedMinutes } from '../../utils/timeEntryValue';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { FormScreen } from '../form/FormScreen';
import { DecimalField, TextField } from '../form/TextField';
import { ContractPicker } from '../pickers/ContractPicker';
import { MemberPicker } from '../pickers/MemberPicker';
import { OrderPicker } from '../pickers/OrderPicker';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { CheckInCard } from './CheckInCard';
import { EntryBreakField } from './EntryBreakField';
import { EntryDateChips } from './EntryDateChips';
import { EntryKindField } from './EntryKindField';
import { EntryPriceSummary } from './EntryPriceSummary';
import { EntryTimeFields } from './EntryTimeFields';

/** With `entry`, the form edits it. Otherwise it queues a new entry, or replaces a queued one. */
type Props = { entry?: Schemas['TimeEntry']; prefill: TimeEntryPrefill };

export function TimeEntryForm({ entry, prefill }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const me = useMe();
  const { isManager } = useRole();
  const today = useToday();
  const orders = useOrderOptions().data;
  const newClientId = useClientId();
  const clientId = entry?.client_id ?? prefill.client_id ?? newClientId;
  const saveTimeEntry = useSaveTimeEntry(entry, clientId);

  const form = useForm({
    schema: timeEntrySchema,
    initialValues: buildInitialValues(prefill, { memberId: me.member_id, today }),
    onSubmit: async (values) => {
      const coordinates = isOwnEntry || entry ? checkIn.coordinates : null;
      const outcome = await saveTimeEntry({
        ...values,
        checkin_lat: coordinates?.lat ?? null,
        checkin_lng: coordinates?.lng ?? null,
      });
      showToast(t(`timesheets.form.${outcome}`));
      navigation.goBack();
    },
  });
  const { values } = form;
  const isOwnEntry: boolean = (values.member_id ?? me.member_id) === me.member_id;
  const endDate: string = values.ends_next_day ? addDays(values.date, 1) : values.date;
  // The phone's position says nothing about work on another day, or about someone else's.
  const checkIn = useCheckIn({
    storedCoordinates: getCheckInCoordinates(prefill),
    isAutomatic:
      !isManager && !('checkin_lat' in prefill) && [values.date, endDate].includes(today),
  });
  const draft = { ...values, quantity: parseQuantity(values) };
  const price = useEntryPrice(draft, clientId);
  const minutes = findIntervalError(draft) ? null : calculateWorkedMinutes(draft);

  const { onChange: setOrderId } = form.bind('order_id');
  const { onChange: setContractId } = form.bind('contract_id');
  const handleOrderChange = useCallback(
    (orderId: string | null) => {
      setOrderId(orderId);
      const contractId = orders?.find(({ id }) => id === orderId)?.contract_id;
      if (contractId) setContractId(contractId);
    },
    [orders, setOrderId, setContractId],
  );

  return (
    <FormScreen
      title={entry ? t('timesheets.edit') : t('timesheets.logActivity')}
      form={form}
      submitLabel={entry?.status === 'rejected' ? t('timesheets.detail.resubmit') : undefined}
      summary={<EntryPriceSummary minutes={minutes} quantity={draft.quantity} price={price} />}
      worksOffline={!entry}
    >
      {entry?.reject_reason ? (
        <Notice
          tone="danger"
          message={t('timesheets.detail.rejectedBecause', { reason: entry.reject_reason })}
        />
      ) : null}
      {isManager && (
        <ListCard>
          {entry ? (
            <DetailRow label={t('common.person')} value={entry.member_name} />
          ) : (
            <MemberPicker
              variant="row"
              valueLabel={isOwnEntry ? me.name : null}
              {...form.bind('member_id')}
            />
          )}
        </ListCard>
      )}
      <EntryDateChips {...form.bind('date')} />
      <EntryTimeFields
        date={values.date}
        start={values.start}
        end={values.end}
        endsNextDay={values.ends_next_day}
        startError={form.bind('start').error}
        endError={form.bind('end').error}
        onStartChange={form.bind('start').onChange}
        onEndChange={form.bind('end').onChange}
        onEndsNextDayChange={form.bind('ends_next_day').onChange}
      />
      <EntryBreakField {...form.bind('break_min')} />
      <EntryKindField price={price} {...form.bind('kind')} />
      {values.kind === 'piecework' && (
        <DecimalField label={t('timesheets.fields.quantity')} {...form.bind('quantity')} />
      )}
      <ListCard>
        <OrderPicker
          variant="row"
          optional
          valueLabel={
            prefill.order_number
              ? t('common.orderNumber', { number: prefill.order_number })
              : t('timesheets.form.linked')
          }
          {...form.bind('order_id')}
          onChange={handleOrderChange}
        />
        <ContractPicker
          variant="row"
          optional
          valueLabel={prefill.contract_name ?? t('timesheets.form.linked')}
          {...form.bind('contract_id')}
        />
      </ListCard>
      <TextField
        label={t('timesheets.fields.notes')}
        placeholder={t('timesheets.form.notesPlaceholder')}
        optional
        multiline
        {...form.bind('notes')}
      />
      {isOwnEntry && <CheckInCard {...checkIn} />}
    </FormScreen>
  );
}
