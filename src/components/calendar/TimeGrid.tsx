import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import { useGridScroll } from '../../hooks/calendar/useGridScroll';
import { useShiftDrag } from '../../hooks/calendar/useShiftDrag';
import { useMoveConflict, useShiftMove } from '../../hooks/calendar/useShiftMove';
import {
  COLUMN_HEADER_HEIGHT,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
  isColumnRendered,
  type GridColumn,
} from '../../utils/calendarLayout';
import { DropPreview } from './DropPreview';
import { EmptyGridHint } from './EmptyGridHint';
import { HourLines } from './HourLines';
import { MoveBanner } from './MoveBanner';
import { NowMarker } from './NowMarker';
import { TimeColumn } from './TimeColumn';

type Props = {
  columns: GridColumn[];
  grouping: CalendarGrouping;
  minColumnWidth: number;
  isLoading: boolean;
  initialColumnIndex?: number;
  renderHeader: (column: GridColumn) => ReactNode;
  /** Makes the week strip above the grid a drop target, and reports the date under the drag. */
  onStripHover?: (date: string | null) => void;
  /** Hidden during a drag, and while a refused move is shown. */
  createButton: ReactNode;
};

const INITIAL_SCROLL_Y = 6.75 * HOUR_HEIGHT;
// Part of the next column shows that the grid scrolls sideways.
const NEXT_COLUMN_PEEK = 0.2;

function calculateColumnWidth(width: number, minWidth: number, columnCount: number): number {
  const fittingCount = Math.max(1, Math.floor(width / minWidth));
  return width / (columnCount <= fittingCount ? columnCount : fittingCount + NEXT_COLUMN_PEEK);
}

export function TimeGrid(props: Props) {
  const [size, setSize] = useState<{ width: number; height: number }>();
  return (
    <View
      style={styles.fill}
      // A hidden screen reports a size of 0, which must not reset the scroll position.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <MeasuredGrid {...props} width={size.width} height={size.height} />}
    </View>
  );
}

type HeaderProps = Pick<Props, 'renderHeader'> & {
  column: GridColumn;
  index: number;
  width: number;
};

const ColumnHeader = memo(function ColumnHeader({
  column,
  index,
  width,
  renderHeader,
}: HeaderProps) {
  return (
    <View style={[styles.headerCell, { left: index * width, width }]}>{renderHeader(column)}</View>
  );
});

/** Renders only the columns near the viewport, and the one that holds the drag's gesture. */
function MeasuredGrid({ width, height, ...props }: Props & { width: number; height: number }) {
  const { columns, grouping, initialColumnIndex = 0, onStripHover } = props;
  const { t } = useTranslation();
  const columnsWidth = width - GUTTER_WIDTH;
  const columnWidth = calculateColumnWidth(columnsWidth, props.minColumnWidth, columns.length);
  const { verticalRef, horizontalRef, scrollX, scroller, ...scroll } = useGridScroll(columnWidth);
  const { moveShift, pendingMove, failure, clearFailure } = useShiftMove();
  const { drag, handlers } = useShiftDrag({
    columns,
    columnWidth,
    viewport: { width, height: height - COLUMN_HEADER_HEIGHT },
    scroller,
    hasWeekStrip: onStripHover !== undefined,
    onDrop: moveShift,
  });
  const move = drag ?? pendingMove;
  const shifts = columns.flatMap(({ blocks }) => blocks.map(({ shift }) => shift));
  const conflict = useMoveConflict(move ?? failure?.move ?? null, shifts);
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const [initialOffset] = useState({ x: initialColumnIndex * columnWidth, y: INITIAL_SCROLL_Y });
  const hoveredDate = drag?.target.columnIndex === null ? drag.target.date : null;
  useEffect(() => onStripHover?.(hoveredDate), [onStripHover, hoveredDate]);

  const visibleCount = Math.ceil(columnsWidth / columnWidth);
  const renderedColumns = [...columns.entries()].filter(
    ([index]) =>
      isColumnRendered(index, scroll.firstColumnIndex, visibleCount) || index === move?.originIndex,
  );
  return (
    <>
      <View style={styles.header}>
        <View style={styles.corner}>
          {props.isLoading && <ActivityIndicator aria-label={t('common.loading')} />}
        </View>
        <View style={styles.headerWindow}>
          <Animated.View style={[styles.fill, headerStyle]}>
            {renderedColumns.map(([index, column]) => (
              <ColumnHeader
                key={column.key}
                column={column}
                index={index}
                width={columnWidth}
                renderHeader={props.renderHeader}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalRef}
        tabIndex={0}
        scrollEnabled={!drag}
        scrollEventThrottle={16}
        onScroll={scroll.handleVerticalScroll}
        onContentSizeChange={() => scroller.getOffset().y === 0 && scroller.scrollTo(initialOffset)}
      >
        <HourLines />
        <NowMarker dates={columns.map(({ date }) => date)} shape="dot" />
        <Animated.ScrollView
          ref={horizontalRef}
          horizontal
          tabIndex={0}
          scrollEnabled={!drag}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={scroll.handleHorizontalScroll}
          style={styles.columns}
        >
          <View style={{ width: columns.length * columnWidth }}>
            {renderedColumns.map(([index, column]) => (
              <TimeColumn
                key={column.key}
                column={column}
                index={index}
                width={columnWidth}
                grouping={grouping}
                movingShiftId={index === move?.originIndex ? move.shift.id : undefined}
                dragHandlers={handlers}
              />
            ))}
            {move && (
              <DropPreview
                move={move}
                columns={columns}
                columnWidth={columnWidth}
                grouping={grouping}
                hasConflict={conflict !== undefined}
              />
            )}
          </View>
        </Animated.ScrollView>
      </ScrollView>
      {!props.isLoading && shifts.length === 0 && <EmptyGridHint />}
      <MoveBanner drag={drag} failure={failure} conflict={conflict} onDismiss={clearFailure} />
      {!drag && !failure && props.createButton}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { height: COLUMN_HEADER_HEIGHT, flexDirection: 'row' },
  corner: { width: GUTTER_WIDTH, justifyContent: 'center' },
  headerWindow: { flex: 1, overflow: 'hidden' },
  headerCell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  // The bottom margin lets the last hours scroll clear of the create button.
  columns: { height: 24 * HOUR_HEIGHT, marginLeft: GUTTER_WIDTH, marginBottom: 88 },
});
