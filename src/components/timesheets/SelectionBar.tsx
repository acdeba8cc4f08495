import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySelection } from '../../utils/entrySelection';
import { formatCurrency, formatDuration, sumDecimals } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { ReviewButtons } from './ReviewButtons';

type Props = { selection: EntrySelection };

export function SelectionBar({ selection }: Props) {
  const { t } = useTranslation();
  const entries = useSyncExternalStore(selection.subscribe, selection.getEntries);
  const minutes = entries.reduce((total, entry) => total + entry.minutes, 0);
  const value = sumDecimals(entries.map((entry) => entry.value));
  return (
    <>
      <Row gap="xs" justify="space-between" wrap>
        <AppText variant="strong" aria-live="polite">
          {t('timesheets.review.selected', { count: entries.length })}
        </AppText>
        <AppText variant="secondary">
          {joinDetails(formatDuration(minutes), formatCurrency(value))}
        </AppText>
      </Row>
      <ReviewButtons entries={entries} onReviewed={() => selection.setEntries([])} />
    </>
  );
}
