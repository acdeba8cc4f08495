/** Chart geometry. Numbers here only position marks; displayed amounts stay decimal strings. */
export type ValueScale = { min: number; max: number; ticks: number[] };
export type ChartPoint = { x: number; y: number };

const STEP_FACTORS = [1, 2, 2.5, 5, 10];
const TARGET_STEP_COUNT = 3;
const MIN_STEP = 1;
const EMPTY_SCALE: ValueScale = { min: 0, max: 100, ticks: [0, 50, 100] };

/** Round limits that contain `values`. A constant series is measured from zero. */
export function buildValueScale(values: number[]): ValueScale {
  if (values.every((value) => value === 0)) return EMPTY_SCALE;
  const isConstant = new Set(values).size === 1;
  const containedValues = isConstant ? [0, ...values] : values;
  const lowest = Math.min(...containedValues);
  const highest = Math.max(...containedValues);
  const roughStep = Math.max((highest - lowest) / TARGET_STEP_COUNT, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) ?? 10);
  const min = Math.floor(lowest / step) * step;
  const stepCount = Math.max(Math.ceil((highest - min) / step), 1);
  const ticks = Array.from({ length: stepCount + 1 }, (_, index) => min + index * step);
  return { min, max: min + stepCount * step, ticks };
}

/** 0 at the scale's `max` and 1 at its `min`, as screen coordinates grow downwards. */
export function getVerticalFraction({ min, max }: ValueScale, value: number): number {
  return (max - value) / (max - min);
}

/** 0 for the first of `count` points and 1 for the last. A single point is centered. */
export function getHorizontalFraction(index: number, count: number): number {
  return count > 1 ? index / (count - 1) : 0.5;
}

export function findNearestIndex(fraction: number, count: number): number {
  return Math.max(0, Math.min(Math.round(fraction * (count - 1)), count - 1));
}

/** Up to `maxCount` evenly spread indexes, including the first and the last. */
export function pickLabelIndexes(count: number, maxCount: number): number[] {
  const labelCount = Math.min(count, maxCount);
  return Array.from({ length: labelCount }, (_, index) =>
    findNearestIndex(getHorizontalFraction(index, labelCount), count),
  );
}

export function buildLinePath(points: ChartPoint[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join(' ');
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
