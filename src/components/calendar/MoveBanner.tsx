import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftDrag } from '../../hooks/calendar/useShiftDrag';
import type { MoveFailure } from '../../hooks/calendar/useShiftMove';
import { useToday } from '../../hooks/session/useMe';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { COLUMN_HEADER_HEIGHT } from '../../utils/calendarLayout';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatTimeRange, type Shift } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { ConflictBanner, ErrorBanner } from '../scheduling/ConflictBanner';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LinkButton } from '../ui/LinkButton';
import { Row } from '../ui/Stack';

type Props = {
  drag: ShiftDrag | null;
  failure: MoveFailure | null;
  conflict: Shift | undefined;
  onDismiss: () => void;
};

/** Describes the drag's target or conflict, clear of the finger; after the drop, the refusal. */
export function MoveBanner({ drag, failure, conflict, onDismiss }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  if (drag) {
    return (
      <View
        style={[styles.banner, styles.passive, drag.isInLowerHalf ? styles.top : styles.bottom]}
      >
        {conflict ? (
          <ConflictBanner conflict={{ ...conflict, location_name: conflict.location.name }} />
        ) : (
          <Card style={styles.target}>
            <AppText variant="strong">
              {joinDetails(formatDayHeading(drag.target.date, today), formatTimeRange(drag.target))}
            </AppText>
            <AppText variant="secondary">{t('calendar.drag.hint')}</AppText>
          </Card>
        )}
      </View>
    );
  }
  if (!failure) return null;
  return (
    <View style={[styles.banner, styles.bottom]}>
      <ErrorBanner
        title={t('calendar.drag.failed')}
        message={failure.message}
        trailing={
          <View style={styles.dismiss}>
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
        }
      >
        {conflict && (
          <Row style={styles.link}>
            <LinkButton
              label={t('calendar.conflict.open')}
              onPress={() => navigation.navigate('ShiftDetail', { id: conflict.id })}
            />
          </Row>
        )}
      </ErrorBanner>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  top: { top: COLUMN_HEADER_HEIGHT },
  bottom: { bottom: SPACING.md },
  passive: { pointerEvents: 'none' },
  target: { gap: 0, borderColor: colors.brandBorder, backgroundColor: colors.surfaceRaised },
  dismiss: { alignSelf: 'flex-start', margin: -SPACING.md },
  link: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
}));
