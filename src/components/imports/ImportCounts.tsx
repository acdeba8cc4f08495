import { useTranslation } from 'react-i18next';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDecimal } from '../../utils/numbers';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

type Props = { validLabel: string; validCount: number; errorCount: number; duplicateCount: number };

export function ImportCounts({ validLabel, validCount, errorCount, duplicateCount }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Row align="stretch" gap={isNarrow ? 'xs' : 'sm'}>
      <StatTile
        label={validLabel}
        value={formatDecimal(validCount)}
        valueColor={validCount > 0 ? 'success' : undefined}
      />
      <StatTile
        label={t('imports.filters.error')}
        value={formatDecimal(errorCount)}
        valueColor={errorCount > 0 ? 'danger' : undefined}
      />
      <StatTile label={t('imports.filters.duplicate')} value={formatDecimal(duplicateCount)} />
    </Row>
  );
}
