import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { useTimeEntryHistory } from '../../hooks/timesheets/useTimeEntries';
import type { ColorName } from '../../theme/theme';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { describeFieldChanges } from '../../utils/timeEntryLabels';
import { CardFallback } from '../feedback/CardFallback';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

type Item = Schemas['EntryHistoryItem'];

const ACTION_COLORS: Record<Item['action'], ColorName> = {
  created: 'brandText',
  updated: 'textSecondary',
  repriced: 'textSecondary',
  approved: 'success',
  rejected: 'danger',
  resubmitted: 'warning',
  reopened: 'warning',
};

export function EntryHistory({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const query = useTimeEntryHistory(entryId);
  const items = query.data;
  if (!items) return <CardFallback title={t('timesheets.history.title')} query={query} />;
  if (items.length === 0) return null;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('timesheets.history.title')}
      </AppText>
      <View>
        {items.map((item, index) => (
          <HistoryRow key={item.id} item={item} isLast={index === items.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function HistoryRow({ item, isLast }: { item: Item; isLast: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  return (
    <Row align="stretch">
      <Column gap="xs" align="center">
        <View style={[styles.dot, { backgroundColor: colors[ACTION_COLORS[item.action]] }]} />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column gap="none" grow style={!isLast && styles.spacedText}>
        <AppText variant="strong">{t(`timesheets.history.actions.${item.action}`)}</AppText>
        <AppText variant="secondary">
          {joinDetails(item.member_name, formatInstant(item.created_at, timeZone))}
        </AppText>
        {[item.reject_reason, ...describeFieldChanges(item.changes)].filter(Boolean).map((line) => (
          <AppText key={line} variant="secondary" color="textPrimary">
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spacedText: { paddingBottom: SPACING.md },
}));
