import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import type { ShiftPrefill } from '../../navigation/types';
import { convertToZone } from '../../utils/dates';
import { buildShiftValues, shiftSchema } from '../../utils/shiftForm';
import { convertToInstants, type Shift } from '../../utils/shifts';
import { useTimeZone } from '../session/useMe';
import { useForm } from '../useForm';
import { useCreateShift, useOccurrences, useUpdateShift } from './useShifts';

/** The editor's form, and the preview of the series that it would book. */
export function useShiftForm(source: Shift | ShiftPrefill) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const timeZone = useTimeZone();
  const createShift = useCreateShift();
  const updateShift = useUpdateShift();
  const [initialValues] = useState(() =>
    buildShiftValues(source, convertToZone(Date.now(), timeZone)),
  );

  const form = useForm({
    schema: shiftSchema,
    initialValues,
    onSubmit: async (values): Promise<void> => {
      const { member_id, location_id, order_id, scope, repeat_weekdays, repeat_until } = values;
      const body = { member_id, location_id, order_id, ...convertToInstants(values, timeZone) };
      // The server skips conflicting dates only after the preview has shown some.
      const series = { repeat_weekdays, repeat_until, skip_conflicts: hasSeriesConflict };
      if ('id' in source) await updateShift.mutateAsync({ id: source.id, ...body, scope });
      else await createShift.mutateAsync({ ...body, ...(values.repeats && series) });
      showToast(t('calendar.editor.saved'));
      navigation.goBack();
    },
  });

  const { repeats, member_id, repeat_weekdays, repeat_until } = form.values;
  const instants = convertToInstants(form.values, timeZone);
  const occurrencesQuery = useOccurrences(
    repeats && member_id && repeat_weekdays.length > 0
      ? { member_id, repeat_weekdays, repeat_until, ...instants }
      : undefined,
  );
  const hasSeriesConflict: boolean =
    occurrencesQuery.data?.occurrences.some(({ conflict }) => conflict) ?? false;
  return { form, instants, occurrencesQuery };
}
