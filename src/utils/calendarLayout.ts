/** The geometry of the time grid. Distances are in points; minutes count from a column's midnight. */
import { addDays, convertMinutesToTime, getWeekPeriod, listDates, MINUTES_PER_DAY } from './dates';
import { getMinuteRange, intervalsOverlap, type LocalInterval, type Shift } from './shifts';

export const HOUR_HEIGHT = 48;
export const GUTTER_WIDTH = 52;
export const COLUMN_HEADER_HEIGHT = 44;
export const WEEK_STRIP_PADDING = 12;
const SNAP_MINUTES = 15;
const SLOT_MINUTES = 30;
const MIN_BLOCK_MINUTES = 30;
const OVERSCAN_COLUMN_COUNT = 2;

export type Point = { x: number; y: number };

/** The part of a shift that falls on one date. Overlapping blocks take separate lanes. */
export type Block = { shift: Shift; top: number; height: number; lane: number; laneCount: number };

/** `owner` holds what a shift booked in, or moved to, this column takes from it. */
export type GridColumn = {
  key: string;
  title: string;
  date: string;
  owner: { member_id?: string; location_id?: string };
  blocks: Block[];
};

/** Where a dragged shift would go. `columnIndex` is null over the week strip. */
export type DropTarget = LocalInterval & {
  member_id: string;
  location_id: string;
  columnIndex: number | null;
};

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function convertMinutesToOffset(minutes: number): number {
  return (minutes * HOUR_HEIGHT) / 60;
}

function convertOffsetToMinutes(offset: number): number {
  return (offset * 60) / HOUR_HEIGHT;
}

/** Null when no part of `interval` falls on `date`. */
export function measureInterval(interval: LocalInterval, date: string) {
  const { startMinute, endMinute } = getMinuteRange(interval, date);
  const firstMinute = Math.max(startMinute, 0);
  const visibleMinutes = Math.min(endMinute, MINUTES_PER_DAY) - firstMinute;
  if (visibleMinutes <= 0) return null;
  return {
    top: convertMinutesToOffset(firstMinute),
    height: convertMinutesToOffset(Math.max(visibleMinutes, MIN_BLOCK_MINUTES)),
  };
}

export function layoutBlocks(shifts: Shift[], date: string): Block[] {
  const blocks = shifts
    .flatMap((shift) => {
      const bounds = measureInterval(shift, date);
      return bounds ? [{ shift, ...bounds, lane: 0, laneCount: 1 }] : [];
    })
    .sort((first, second) => first.top - second.top);

  let cluster: Block[] = [];
  let laneBottoms: number[] = [];
  for (const block of blocks) {
    // Rounding keeps floating-point error from making adjacent blocks overlap.
    const top = Math.round(block.top);
    if (laneBottoms.every((bottom) => bottom <= top)) [cluster, laneBottoms] = [[], []];
    const freeLane = laneBottoms.findIndex((bottom) => bottom <= top);
    block.lane = freeLane === -1 ? laneBottoms.length : freeLane;
    laneBottoms[block.lane] = Math.round(block.top + block.height);
    cluster.push(block);
    for (const clusterBlock of cluster) clusterBlock.laneCount = laneBottoms.length;
  }
  return blocks;
}

/** The start of the half hour at `offset`. */
export function getSlotTime(offset: number): string {
  const minutes = clamp(convertOffsetToMinutes(offset), 0, MINUTES_PER_DAY - 1);
  return convertMinutesToTime(Math.floor(minutes / SLOT_MINUTES) * SLOT_MINUTES);
}

export function isColumnRendered(index: number, firstIndex: number, visibleCount: number): boolean {
  return (
    index >= firstIndex - OVERSCAN_COLUMN_COUNT &&
    index <= firstIndex + visibleCount + OVERSCAN_COLUMN_COUNT
  );
}

function getPlacement({ date, start, end, member_id, location_id }: Shift) {
  return { date, start, end, member_id, location_id };
}

type GridDrag = {
  shift: Shift;
  /** The date of the column where the drag began. */
  originDate: string;
  /** The pointer's distance from the left of the first column. */
  contentX: number;
  /** The vertical distance dragged, scrolling included. */
  distanceY: number;
};

export function findGridTarget(
  { shift, originDate, contentX, distanceY }: GridDrag,
  columns: GridColumn[],
  columnWidth: number,
): DropTarget {
  const columnIndex = clamp(Math.floor(contentX / columnWidth), 0, columns.length - 1);
  const { date, owner } = columns[columnIndex] ?? { date: originDate, owner: {} };
  const { startMinute, endMinute } = getMinuteRange(shift, originDate);
  const duration = endMinute - startMinute;
  const draggedMinutes = convertOffsetToMinutes(distanceY);
  const snappedMinute = Math.round((startMinute + draggedMinutes) / SNAP_MINUTES) * SNAP_MINUTES;
  // The tail of a night shift may keep its start on the previous date.
  const minMinute = startMinute < 0 ? SNAP_MINUTES - duration : 0;
  const newMinute =
    Math.abs(draggedMinutes) < SNAP_MINUTES / 2
      ? startMinute
      : clamp(snappedMinute, minMinute, MINUTES_PER_DAY - SNAP_MINUTES);
  return {
    ...getPlacement(shift),
    ...owner,
    date: addDays(date, Math.floor(newMinute / MINUTES_PER_DAY)),
    start: convertMinutesToTime(newMinute),
    end: convertMinutesToTime(newMinute + duration),
    columnIndex,
  };
}

/** Keeps the times, and takes the day under `x` from the strip of the week of `weekDate`. */
export function findStripTarget(shift: Shift, weekDate: string, x: number, width: number) {
  const dayWidth = (width - 2 * WEEK_STRIP_PADDING) / 7;
  const dayIndex = clamp(Math.floor((x - WEEK_STRIP_PADDING) / dayWidth), 0, 6);
  const date = addDays(getWeekPeriod(weekDate).date_from, dayIndex);
  return { ...getPlacement(shift), date, columnIndex: null };
}

type Placement = Omit<DropTarget, 'columnIndex'>;

export function isSamePlacement(first: Placement, second: Placement): boolean {
  const keys = ['date', 'start', 'member_id', 'location_id'] as const;
  return keys.every((key) => first[key] === second[key]);
}

export function findConflictingShift(shifts: Shift[], shiftId: string, target: Placement) {
  return shifts.find(
    (shift) =>
      shift.id !== shiftId &&
      shift.member_id === target.member_id &&
      intervalsOverlap(shift, target),
  );
}

/** `month` as whole weeks, Monday first. Days of other months are null. */
export function listMonthWeeks(month: { date_from: string; date_to: string }): (string | null)[][] {
  const dates = listDates({
    date_from: getWeekPeriod(month.date_from).date_from,
    date_to: getWeekPeriod(month.date_to).date_to,
  }).map((date) => (date >= month.date_from && date <= month.date_to ? date : null));
  return Array.from({ length: dates.length / 7 }, (_, week) => dates.slice(week * 7, week * 7 + 7));
}
