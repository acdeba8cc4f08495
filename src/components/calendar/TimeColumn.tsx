import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { Pressable, View } from 'react-native';

import type { CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import type { DragHandlers } from '../../hooks/calendar/useShiftDrag';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { getSlotTime, type GridColumn } from '../../utils/calendarLayout';
import { NowMarker } from './NowMarker';
import { ShiftBlock } from './ShiftBlock';

type Props = {
  column: GridColumn;
  index: number;
  width: number;
  grouping: CalendarGrouping;
  /** Set only on the column that holds the shift being moved. */
  movingShiftId: string | undefined;
  dragHandlers: DragHandlers;
};

export const TimeColumn = memo(function TimeColumn(props: Props) {
  const { column, index, width, grouping, movingShiftId, dragHandlers } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const pressOffsetRef = useRef(0);

  function bookSlot(): void {
    const start = getSlotTime(pressOffsetRef.current);
    navigation.navigate('ShiftEditor', { ...column.owner, date: column.date, start });
  }

  return (
    <View style={[styles.column, { left: index * width, width }]}>
      {/* Screen readers book through the create button instead. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPressIn={({ nativeEvent }) => {
          pressOffsetRef.current = nativeEvent.locationY;
        }}
        onPress={bookSlot}
        style={styles.slots}
      />
      {/* Under the blocks, where it would strike through their text. */}
      <NowMarker dates={[column.date]} shape="line" />
      {column.blocks.map((block) => (
        <ShiftBlock
          key={block.shift.id}
          block={block}
          columnIndex={index}
          columnWidth={width}
          grouping={grouping}
          isMoving={block.shift.id === movingShiftId}
          dragHandlers={dragHandlers}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  slots: { flex: 1, marginRight: 1, borderRightWidth: 1, borderColor: colors.border, opacity: 0.6 },
}));
