import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';

type Props = { title: string; percent: number | null; caption: string };

const WARNING_PERCENT = 80;

function getBarColor(percent: number): ColorName {
  if (percent > 100) return 'danger';
  return percent >= WARNING_PERCENT ? 'warning' : 'brand';
}

/** `percent` is null for work without a budget, which has no bar. */
export function BudgetProgress({ title, percent, caption }: Props) {
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {percent !== null && (
          <AppText variant="strong" color={percent > 100 ? 'danger' : 'textPrimary'}>
            {percent}%
          </AppText>
        )}
      </Row>
      {percent !== null && (
        <ProgressBar label={title} percent={percent} color={getBarColor(percent)} />
      )}
      <AppText variant="secondary">{caption}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
