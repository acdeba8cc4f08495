/** A chip's label, followed by `count` unless it is 0 or unknown. */
export function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}
