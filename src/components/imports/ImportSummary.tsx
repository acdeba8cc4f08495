import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTimeZone, useToday } from '../../hooks/session/useMe';
import { formatInstant, formatPeriod } from '../../utils/dateFormats';
import { buildCountOptions, describeImportState, isImportUnfinished } from '../../utils/imports';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { HeroCard } from '../ui/HeroCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { ImportCounts } from './ImportCounts';

type Props = { record: Schemas['TimeEntryImport'] };

// The job has three steps: upload, wait in the queue, check and save.
const PROGRESS_PERCENTS = { queued: 33, running: 67 };

export function ImportSummary({ record }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  const { date_from, date_to } = record;
  return (
    <>
      <HeroCard>
        <Row>
          <StatusPill {...describeImportState(record)} />
        </Row>
        <ImportOutcome record={record} />
      </HeroCard>
      {record.status === 'done' && (
        <ImportCounts
          validLabel={t('imports.detail.imported')}
          validCount={record.imported_count}
          errorCount={record.error_count}
          duplicateCount={record.duplicate_count}
        />
      )}
      <ListCard>
        <DetailRow label={t('imports.detail.file')} value={record.file_name} />
        {date_from && date_to && (
          <DetailRow
            label={t('imports.detail.period')}
            value={formatPeriod({ date_from, date_to }, today)}
          />
        )}
        <DetailRow
          label={t('imports.detail.sentBy')}
          value={joinDetails(record.created_by_name, formatInstant(record.created_at, timeZone))}
        />
      </ListCard>
    </>
  );
}

function ImportOutcome({ record }: Props) {
  const { t } = useTranslation();
  const { status } = record;

  function describeOutcome(): [title: string, message: string] {
    const entryCount = buildCountOptions(record.imported_count);
    if (isImportUnfinished(record)) {
      const rowCount = buildCountOptions(record.row_count);
      return [t('imports.detail.running', rowCount), t('imports.detail.runningHint')];
    }
    if (status === 'failed') return [t('imports.detail.failed'), t('imports.detail.failedHint')];
    if (record.undone_at) {
      return [t('imports.detail.undone', entryCount), t('imports.detail.undoneHint')];
    }
    if (record.imported_count === 0) {
      return [t('imports.detail.nothing'), t('imports.detail.nothingHint')];
    }
    return [
      t('imports.detail.done', entryCount),
      joinDetails(formatDuration(record.imported_minutes), formatCurrency(record.imported_value)),
    ];
  }

  const [title, message] = describeOutcome();
  return (
    <>
      <Column gap="xs" aria-live="polite">
        <AppText variant="figure" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
      {(status === 'queued' || status === 'running') && (
        <ProgressBar label={t(`imports.states.${status}`)} percent={PROGRESS_PERCENTS[status]} />
      )}
    </>
  );
}
