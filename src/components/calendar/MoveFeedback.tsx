import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import type { ShiftDrag, ShiftMove } from '../../hooks/calendar/useShiftDrag';
import type { MoveFailure } from '../../hooks/calendar/useShiftMove';
import { useToday } from '../../hooks/session/useMe';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { COLUMN_HEADER_HEIGHT, measureInterval, type GridColumn } from '../../utils/calendarLayout';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatTimeRange, type Shift } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { ConflictBanner, ErrorBanner } from '../scheduling/ConflictBanner';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LinkButton } from '../ui/LinkButton';
import { Column } from '../ui/Stack';
import { BLOCK_GAP, BlockText } from './ShiftBlock';

type PreviewProps = {
  move: ShiftMove;
  columns: GridColumn[];
  columnWidth: number;
  grouping: CalendarGrouping;
  hasConflict: boolean;
};

/** The dragged shift, drawn at its snapped target. */
export function DropPreview({ move, columns, columnWidth, grouping, hasConflict }: PreviewProps) {
  const styles = useStyles();
  const { columnIndex, start, end } = move.target;
  if (columnIndex === null) return null;
  const bounds = measureInterval(move.target, columns[columnIndex]?.date ?? move.target.date);
  if (!bounds) return null;
  const frame = { ...bounds, left: columnIndex * columnWidth, width: columnWidth - BLOCK_GAP };
  return (
    <View style={[styles.preview, hasConflict && styles.conflictingPreview, frame]}>
      <BlockText shift={{ ...move.shift, start, end }} grouping={grouping} {...frame} />
    </View>
  );
}

type BannerProps = {
  drag: ShiftDrag | null;
  failure: MoveFailure | null;
  conflict: Shift | undefined;
  onDismiss: () => void;
};

/** Describes the drag's target or conflict, clear of the finger; after the drop, the refusal. */
export function MoveBanner({ drag, failure, conflict, onDismiss }: BannerProps) {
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
          <ConflictBanner conflict={conflict} />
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
      <ErrorBanner title={t('calendar.drag.failed')} message={failure.message}>
        <Column gap="none" align="flex-end" style={styles.actions}>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.close')}
            onPress={onDismiss}
          />
          {conflict && (
            <LinkButton
              label={t('calendar.conflict.open')}
              onPress={() => navigation.navigate('ShiftDetail', { id: conflict.id })}
            />
          )}
        </Column>
      </ErrorBanner>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: colors.brandText,
    backgroundColor: tones.brand.background,
  },
  conflictingPreview: {
    borderStyle: 'dashed',
    borderColor: colors.danger,
    backgroundColor: tones.danger.background,
  },
  banner: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  top: { top: COLUMN_HEADER_HEIGHT },
  bottom: { bottom: SPACING.md },
  passive: { pointerEvents: 'none' },
  target: { gap: 0, borderColor: colors.brandBorder, backgroundColor: colors.surfaceRaised },
  actions: { marginVertical: -SPACING.sm },
}));
