import { View } from 'react-native';

import type { CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import type { ShiftMove } from '../../hooks/calendar/useShiftDrag';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { measureInterval, type GridColumn } from '../../utils/calendarLayout';
import { BLOCK_GAP, BlockText } from './ShiftBlock';

type Props = {
  move: ShiftMove;
  columns: GridColumn[];
  columnWidth: number;
  grouping: CalendarGrouping;
  hasConflict: boolean;
};

/** The dragged shift, drawn at its snapped target. */
export function DropPreview({ move, columns, columnWidth, grouping, hasConflict }: Props) {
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
}));
