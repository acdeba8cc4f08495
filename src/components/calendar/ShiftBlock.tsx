import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import type { DragHandlers } from '../../hooks/calendar/useShiftDrag';
import { getAccent } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { HOUR_HEIGHT, type Block } from '../../utils/calendarLayout';
import { formatOrderNumber } from '../../utils/orders';
import { formatTimeRange, type Shift } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = {
  block: Block;
  columnIndex: number;
  columnWidth: number;
  grouping: CalendarGrouping;
  isMoving: boolean;
  dragHandlers: DragHandlers;
};

const LONG_PRESS_MS = 300;
const COMPACT_WIDTH = 92;
const NAME_PARTICLE_PATTERN = /^(d[aeo]s?|e)$/;
export const BLOCK_GAP = 3;

// A press that has an `onLongPress` handler does not also fire `onPress` when the drag ends.
const ignoreLongPress = () => undefined;

export const ShiftBlock = memo(function ShiftBlock(props: Props) {
  const { block, columnIndex, columnWidth, grouping, isMoving, dragHandlers } = props;
  const { shift, top, height } = block;
  const navigation = useNavigation();
  const { background, foreground } = getAccent(useTheme(), shift.member_name);
  const laneWidth = columnWidth / block.laneCount;
  const left = block.lane * laneWidth;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(LONG_PRESS_MS)
        .runOnJS(true)
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          const contentPoint = { x: columnIndex * columnWidth + left + x, y: top + y };
          dragHandlers.start(shift, columnIndex, contentPoint, { x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ absoluteX, absoluteY }) => dragHandlers.move({ x: absoluteX, y: absoluteY }))
        .onEnd((_, isDropped) => dragHandlers.finish(isDropped)),
    [shift, columnIndex, columnWidth, left, top, dragHandlers],
  );

  const size = { width: laneWidth - BLOCK_GAP, height: height - BLOCK_GAP / 2 };
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.frame, { top, left }, size, isMoving && styles.moving]}
      >
        <Touchable
          aria-label={joinDetails(shift.member_name, shift.location.name, formatTimeRange(shift))}
          delayLongPress={LONG_PRESS_MS}
          onLongPress={ignoreLongPress}
          onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
          style={[styles.block, { backgroundColor: background, borderColor: foreground }]}
        >
          {!isMoving && <BlockText shift={shift} grouping={grouping} {...size} />}
        </Touchable>
      </View>
    </GestureDetector>
  );
});

type TextProps = { shift: Shift; grouping: CalendarGrouping; width: number; height: number };

/** Shows as much of the shift as fits in `width` and `height`. */
export function BlockText({ shift, grouping, width, height }: TextProps) {
  const isTall = height > HOUR_HEIGHT * 1.25;
  const textProps = { maxFontSizeMultiplier: 1.2, selectable: false, numberOfLines: 1 };
  const title = grouping === 'member' ? shift.location.name : shift.member_name;
  if (width < COMPACT_WIDTH) {
    // One word a line, since wrapping would break words in so narrow a block.
    const words = title
      .split(' ')
      .filter((word) => !NAME_PARTICLE_PATTERN.test(word))
      .slice(0, isTall ? 2 : 1);
    return (
      <View style={styles.compactText}>
        {words.map((word, index) => (
          <AppText key={index} {...textProps} variant="caption" color="textPrimary">
            {word}
          </AppText>
        ))}
        <AppText {...textProps} variant="caption" style={styles.compactTime}>
          {shift.start}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.text}>
      <AppText {...textProps} variant="label" numberOfLines={isTall ? 2 : 1}>
        {title}
      </AppText>
      <AppText {...textProps} variant="caption">
        {formatTimeRange(shift)}
      </AppText>
      {isTall && (
        <AppText {...textProps} variant="caption">
          {shift.order && formatOrderNumber(shift.order.number)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  moving: { opacity: 0.35 },
  block: { flex: 1, overflow: 'hidden', borderLeftWidth: 3, borderRadius: RADIUS.small },
  text: { paddingHorizontal: 7, paddingTop: 4, gap: 1 },
  compactTime: { fontSize: 10, letterSpacing: -0.3 },
  compactText: { paddingLeft: 2, paddingTop: 4, gap: 1 },
});
