import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/session/useMe';
import { useTimeEntrySummary, useWeekSheet } from '../../hooks/timesheets/useTimeEntries';
import { SPACING } from '../../theme/tokens';
import { getWeekPeriod } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { sumWorkedMinutes } from '../../utils/timeEntryValue';
import { CardFallback } from '../feedback/CardFallback';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { DayBars } from './DayBars';
import { ValueBreakdown } from './ValueBreakdown';

export function ProviderWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = getWeekPeriod(useToday());
  const summaryQuery = useTimeEntrySummary(week);
  const days = useWeekSheet(week.date_from).data?.rows[0]?.days;
  const openHours = () => navigation.navigate('Tabs', { screen: 'HoursTab', params: {} });

  const summary = summaryQuery.data;
  if (!summary) return <CardFallback title={t('common.period.thisWeek')} query={summaryQuery} />;
  return (
    <ListCard>
      <CardHeader
        title={t('common.period.thisWeek')}
        action={{ label: t('timesheets.home.seeHours'), onPress: openHours }}
      />
      <Row align="flex-end" justify="space-between" wrap style={styles.body}>
        <Column gap="xs">
          <AppText variant="figure">{formatDuration(sumWorkedMinutes(summary))}</AppText>
          <ValueBreakdown summary={summary} />
        </Column>
        {days && <DayBars days={days} />}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({ body: { paddingVertical: SPACING.md } });
