import { useEffect, useMemo, useRef, useState } from 'react';

import { useRuntime } from '../../runtime';
import {
  COLUMN_HEADER_HEIGHT,
  findGridTarget,
  findStripTarget,
  GUTTER_WIDTH,
  isSamePlacement,
  type DropTarget,
  type GridColumn,
  type Point,
} from '../../utils/calendarLayout';
import type { Shift } from '../../utils/shifts';
import type { GridScroller } from './useGridScroll';

export type ShiftMove = { shift: Shift; originIndex: number; target: DropTarget };
export type ShiftDrag = ShiftMove & { isInLowerHalf: boolean };

/** `screenPoint` is in window coordinates; `contentPoint` is the same point within the columns. */
export type DragHandlers = {
  start: (shift: Shift, columnIndex: number, contentPoint: Point, screenPoint: Point) => void;
  move: (screenPoint: Point) => void;
  finish: (isDropped: boolean) => void;
};

type Options = {
  columns: GridColumn[];
  columnWidth: number;
  /** The size of the scrolling area, hour gutter included. */
  viewport: { width: number; height: number };
  scroller: GridScroller;
  hasWeekStrip: boolean;
  onDrop: (move: ShiftMove) => void;
};

type Gesture = {
  shift: Shift;
  originIndex: number;
  startContentY: number;
  /** The window position of the viewport's top left corner. */
  viewportOrigin: Point;
  /** Relative to the viewport. */
  pointer: Point;
  hasMoved: boolean;
  target?: DropTarget;
};

const EDGE_SIZE = 32;
const AUTO_SCROLL_STEP = 8;
const AUTO_SCROLL_INTERVAL_MS = 32;

function getEdgeStep(position: number, min: number, max: number): number {
  if (position < min + EDGE_SIZE) return -AUTO_SCROLL_STEP;
  return position > max - EDGE_SIZE ? AUTO_SCROLL_STEP : 0;
}

function findTarget(gesture: Gesture, options: Options): DropTarget {
  const { shift, originIndex, pointer, startContentY } = gesture;
  const originDate = options.columns[originIndex]?.date ?? shift.date;
  if (options.hasWeekStrip && pointer.y < -COLUMN_HEADER_HEIGHT)
    return findStripTarget(shift, originDate, pointer.x, options.viewport.width);
  const offset = options.scroller.getOffset();
  const contentX = pointer.x - GUTTER_WIDTH + offset.x;
  const distanceY = pointer.y + offset.y - startContentY;
  const drag = { shift, originDate, contentX, distanceY };
  return findGridTarget(drag, options.columns, options.columnWidth);
}

function scrollAtEdges({ pointer, hasMoved }: Gesture, { scroller, viewport }: Options): void {
  if (!hasMoved || pointer.y < 0) return;
  const stepX = getEdgeStep(pointer.x, GUTTER_WIDTH - EDGE_SIZE, viewport.width);
  const stepY = getEdgeStep(pointer.y, 0, viewport.height);
  if (stepX === 0 && stepY === 0) return;
  const { x, y } = scroller.getOffset();
  scroller.scrollTo({ x: Math.max(0, x + stepX), y: Math.max(0, y + stepY) });
}

/** `drag` changes only when the snapped target does, and `handlers` never, so columns stay memoized. */
export function useShiftDrag(options: Options): { drag: ShiftDrag | null; handlers: DragHandlers } {
  const { haptics } = useRuntime().services;
  const [drag, setDrag] = useState<ShiftDrag | null>(null);
  const gestureRef = useRef<Gesture>(null);
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  const { handlers, stepAutoScroll } = useMemo(() => {
    function updateTarget(gesture: Gesture): void {
      const target = findTarget(gesture, optionsRef.current);
      const previous = gesture.target;
      if (previous?.columnIndex === target.columnIndex && isSamePlacement(previous, target)) return;
      gesture.target = target;
      haptics.play('selection');
      const isInLowerHalf = gesture.pointer.y > optionsRef.current.viewport.height / 2;
      setDrag({ shift: gesture.shift, originIndex: gesture.originIndex, target, isInLowerHalf });
    }

    const handlers: DragHandlers = {
      start: (shift, originIndex, contentPoint, screenPoint) => {
        const offset = optionsRef.current.scroller.getOffset();
        const x = contentPoint.x + GUTTER_WIDTH - offset.x;
        const y = contentPoint.y - offset.y;
        gestureRef.current = {
          shift,
          originIndex,
          startContentY: contentPoint.y,
          viewportOrigin: { x: screenPoint.x - x, y: screenPoint.y - y },
          pointer: { x, y },
          hasMoved: false,
        };
        updateTarget(gestureRef.current);
      },
      move: ({ x, y }) => {
        const gesture = gestureRef.current;
        if (!gesture) return;
        gesture.pointer = { x: x - gesture.viewportOrigin.x, y: y - gesture.viewportOrigin.y };
        updateTarget(gesture);
        gesture.hasMoved ||= !!gesture.target && !isSamePlacement(gesture.shift, gesture.target);
      },
      finish: (isDropped) => {
        const gesture = gestureRef.current;
        gestureRef.current = null;
        setDrag(null);
        if (!isDropped || !gesture?.target) return;
        const { shift, originIndex, target } = gesture;
        if (!isSamePlacement(shift, target))
          optionsRef.current.onDrop({ shift, originIndex, target });
      },
    };

    function stepAutoScroll(): void {
      if (!gestureRef.current) return;
      scrollAtEdges(gestureRef.current, optionsRef.current);
      updateTarget(gestureRef.current);
    }

    return { handlers, stepAutoScroll };
  }, [haptics]);

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const interval = setInterval(stepAutoScroll, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isDragging, stepAutoScroll]);

  return { drag, handlers };
}
