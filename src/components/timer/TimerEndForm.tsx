import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/session/useMe';
import { convertToInstant, convertToZone } from '../../utils/dates';
import { findEndError, type Timer } from '../../utils/timer';
import { Notice } from '../feedback/Notice';
import { DateTimeField } from '../form/DateTimeField';
import { FieldError } from '../form/Field';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { timer: Timer; onConfirm: (endAt: number) => void };

const SUGGESTED_DURATION_MS = 8 * 60 * 60_000;

/** Asks when the work ended, for a timer that ran longer than an entry can. */
export function TimerEndForm({ timer, onConfirm }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [end, setEnd] = useState(() =>
    convertToZone(timer.plannedEndAt ?? timer.startedAt + SUGGESTED_DURATION_MS, timeZone),
  );
  const endAt = Date.parse(convertToInstant(end, timeZone));
  const error = findEndError(timer, endAt);
  return (
    <>
      <Notice tone="warning" message={t('timer.endForm.question')} />
      <Row align="flex-start">
        <DateTimeField
          mode="date"
          label={t('timer.endForm.date')}
          grow
          value={end.date}
          onChange={(date: string) => setEnd({ ...end, date })}
        />
        <DateTimeField
          mode="time"
          label={t('timer.endForm.time')}
          grow
          value={end.time}
          onChange={(time: string) => setEnd({ ...end, time })}
        />
      </Row>
      <FieldError error={error && t(`timer.endForm.${error}`)} />
      <Button
        label={t('timer.endForm.confirm')}
        disabled={error !== undefined}
        onPress={() => onConfirm(endAt)}
      />
    </>
  );
}
