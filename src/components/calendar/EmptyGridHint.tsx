import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { COLUMN_HEADER_HEIGHT, GUTTER_WIDTH } from '../../utils/calendarLayout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Drawn over a grid without shifts. Taps pass through it to the slots. */
export function EmptyGridHint() {
  const { t } = useTranslation();
  return (
    <Card style={styles.hint}>
      <AppText variant="strong" align="center">
        {t('calendar.empty.title')}
      </AppText>
      <AppText variant="secondary" align="center">
        {t('calendar.empty.grid')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: COLUMN_HEADER_HEIGHT + SPACING.xl,
    left: GUTTER_WIDTH + SPACING.md,
    right: SPACING.lg,
    gap: 0,
    pointerEvents: 'none',
  },
});
