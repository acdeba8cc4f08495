import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useMemberHistory } from '../../hooks/members/useMembers';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatMonth } from '../../utils/dateFormats';
import { getMonthPeriod, type Period } from '../../utils/dates';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { capitalize } from '../../utils/text';
import { QueryView } from '../feedback/QueryView';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

type Props = { memberId: string };
type Month = Schemas['MemberMonth'];

export function MonthlyHistory({ memberId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMemberHistory(memberId);
  const openEntries = (period?: Period) =>
    navigation.navigate('TimeEntries', { member_id: memberId, ...period });

  function renderMonths(months: Month[]): ReactNode {
    const maxMinutes = Math.max(
      ...months.map((month) => month.approved_minutes + month.pending_minutes),
    );
    return (
      <ListCard>
        <CardHeader
          title={t('people.history.title')}
          action={{ label: t('common.seeAll'), onPress: () => openEntries() }}
        />
        {months.length === 0 && (
          <ListRow
            leading={<IconBadge icon={Clock} tone="neutral" />}
            title={t('people.history.emptyTitle')}
            subtitle={t('people.history.emptyMessage')}
          />
        )}
        {months.map((month) => (
          <MonthRow
            key={month.month}
            month={month}
            maxMinutes={maxMinutes}
            onPress={() => openEntries(getMonthPeriod(month.month))}
          />
        ))}
      </ListCard>
    );
  }

  return <QueryView query={query}>{({ months }) => renderMonths(months)}</QueryView>;
}

type MonthRowProps = { month: Month; maxMinutes: number; onPress: () => void };

function MonthRow({ month, maxMinutes, onPress }: MonthRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getWidth = (minutes: number) => ({ width: `${(minutes / maxMinutes) * 100}%` as const });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row justify="space-between">
        <AppText variant="strong">{capitalize(formatMonth(month.month))}</AppText>
        <AppText variant="strong" tabular>
          {formatCurrency(month.approved_value)}
        </AppText>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.approved, getWidth(month.approved_minutes)]} />
        <View style={[styles.pending, getWidth(month.pending_minutes)]} />
      </View>
      <Row justify="space-between" gap="xs" wrap>
        <AppText variant="secondary">
          {t('people.history.approved', { duration: formatDuration(month.approved_minutes) })}
        </AppText>
        {month.pending_minutes > 0 && (
          <AppText variant="secondary" color="warning">
            {t('people.history.pending', {
              duration: formatDuration(month.pending_minutes),
              value: formatCurrency(month.pending_value),
            })}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 6, paddingVertical: SPACING.md },
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  approved: { backgroundColor: colors.brand },
  pending: { backgroundColor: colors.warning },
}));
