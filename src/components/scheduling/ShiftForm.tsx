import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { useOrderOptions } from '../../hooks/orders/useOrderOptions';
import { useShiftForm } from '../../hooks/scheduling/useShiftForm';
import { useToday } from '../../hooks/session/useMe';
import type { ShiftPrefill } from '../../navigation/types';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatDuration } from '../../utils/numbers';
import { formatOrderNumber } from '../../utils/orders';
import { buildTimes } from '../../utils/shiftForm';
import { getDurationMinutes, type Shift } from '../../utils/shifts';
import { Notice } from '../feedback/Notice';
import { DateTimeField } from '../form/DateTimeField';
import { Field } from '../form/Field';
import { FormScreen } from '../form/FormScreen';
import { SwitchRow } from '../form/SwitchRow';
import { LocationChoiceField } from '../locations/LocationChoiceField';
import { OrderPicker } from '../pickers/OrderPicker';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { RepeatFields } from './RepeatFields';
import { TechnicianPicker } from './TechnicianPicker';

type Props = { source: Shift | ShiftPrefill };

const SCOPES = ['single', 'following'] as const;

export function ShiftForm({ source }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const orders = useOrderOptions().data;
  const { form, instants, occurrencesQuery } = useShiftForm(source);
  const { values } = form;
  const shift = 'id' in source ? source : undefined;
  const durationMinutes = getDurationMinutes(values);
  const hasValidEnd = values.end > values.start || values.ends_next_day;
  const findOrderLocation = (id: string | null) => orders?.find((row) => row.id === id)?.location;
  const orderLocation = findOrderLocation(values.order_id);

  function handleOrderChange(order_id: string | null): void {
    form.setValues({
      order_id,
      location_id: findOrderLocation(order_id)?.id ?? values.location_id,
    });
  }

  function handleStartChange(start: string): void {
    form.setValues(hasValidEnd ? buildTimes(start, durationMinutes) : { start });
  }

  const summary = (
    <>
      <AppText variant="secondary">{formatDayHeading(values.date, today)}</AppText>
      <AppText variant="figure">{formatDuration(hasValidEnd ? durationMinutes : 0)}</AppText>
    </>
  );
  return (
    <FormScreen
      title={shift ? t('calendar.edit') : t('calendar.create')}
      form={form}
      summary={summary}
    >
      {shift?.series_id && (
        <Field label={t('calendar.scope.label')}>
          <SegmentedControl
            label={t('calendar.scope.label')}
            options={SCOPES.map((value) => ({ value, label: t(`calendar.scope.${value}`) }))}
            {...form.bind('scope')}
          />
        </Field>
      )}
      <DateTimeField mode="date" label={t('calendar.editor.date')} {...form.bind('date')} />
      <Row align="flex-start">
        <DateTimeField
          mode="time"
          label={t('calendar.editor.start')}
          grow
          {...form.bind('start')}
          onChange={handleStartChange}
        />
        <DateTimeField mode="time" label={t('calendar.editor.end')} grow {...form.bind('end')} />
      </Row>
      {values.end <= values.start && (
        <ListCard>
          <SwitchRow
            label={t('calendar.endsNextDay')}
            leading={<IconBadge icon={Moon} />}
            {...form.bind('ends_next_day')}
          />
        </ListCard>
      )}
      <TechnicianPicker
        instants={instants}
        ignoredShiftId={shift?.id}
        showsConflict={hasValidEnd && !values.repeats && !form.isSubmitting}
        {...form.bind('member_id')}
      />
      <OrderPicker
        optional
        valueLabel={shift?.order && formatOrderNumber(shift.order.number)}
        {...form.bind('order_id')}
        onChange={handleOrderChange}
      />
      <LocationChoiceField
        draft={form.bind('has_location_draft')}
        valueLabel={shift?.location.name}
        {...form.bind('location_id')}
      />
      {orderLocation && values.location_id && orderLocation.id !== values.location_id && (
        <Notice
          tone="warning"
          message={t('calendar.editor.otherLocation', { location: orderLocation.name })}
        />
      )}
      {!shift && <RepeatFields form={form} occurrencesQuery={occurrencesQuery} />}
    </FormScreen>
  );
}
