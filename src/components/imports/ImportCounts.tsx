import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatDecimal } from '../../utils/numbers';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

type Props = { validLabel: string; validCount: number; errorCount: number; duplicateCount: number };

const NARROW_WIDTH = 360;

export function ImportCounts({ validLabel, validCount, errorCount, duplicateCount }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <Row align="stretch" gap={width < NARROW_WIDTH ? 'xs' : 'sm'}>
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
