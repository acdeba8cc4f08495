import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useUnsentStatuses } from '../../hooks/orders/useOrderQueue';
import { useTimeZone } from '../../hooks/session/useMe';
import type { QueueItem } from '../../offline/queueItem';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import { formatStatusChange, getRequestedStatus, type Order } from '../../utils/orders';
import { getFirstName, joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { UnsentItemState } from './UnsentItemState';

type Props = { order: Order; changes: Schemas['OrderStatusChange'][] | undefined };
type Step = { key: string; title: string; instant: string; author?: string; item?: QueueItem };

export function OrderTimeline({ order, changes = [] }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const timeZone = useTimeZone();
  const unsentItems = useUnsentStatuses(order.id).filter(
    (item) => !changes.some((change) => change.client_id === item.clientId),
  );
  const steps: Step[] = [
    { key: order.id, title: t('orders.timeline.opened'), instant: order.created_at },
    ...changes.map((change) => ({
      key: change.id,
      title: formatStatusChange(change),
      instant: change.created_at,
      author: getFirstName(change.member_name),
    })),
    ...unsentItems.map((item) => ({
      key: item.clientId,
      title: t(`orders.status.${getRequestedStatus(item)}`),
      instant: item.body.occurred_at,
      item,
    })),
  ];
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={step.key} align="stretch">
            <Column gap="none" align="center" aria-hidden>
              <View style={[styles.dot, isLast && styles.currentDot]} />
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column gap="xs" grow style={!isLast && styles.step}>
              <Row gap="xs" justify="space-between" wrap>
                <AppText variant="strong">{step.title}</AppText>
                <AppText variant="secondary">
                  {joinDetails(step.author, formatInstant(step.instant, timeZone))}
                </AppText>
              </Row>
              {step.item && <UnsentItemState item={step.item} />}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0 },
  step: { paddingBottom: SPACING.md },
  dot: {
    width: 11,
    height: 11,
    marginTop: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  currentDot: { backgroundColor: colors.brandText },
  line: { flex: 1, width: 2, marginTop: SPACING.xs, backgroundColor: colors.border },
}));
