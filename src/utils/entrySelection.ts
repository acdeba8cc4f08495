import type { Me, Schemas } from '../api/types';

type Entry = Schemas['TimeEntry'];

/** The API's limit for one approval or rejection. */
export const MAX_SELECTION_SIZE = 500;

export function canReviewEntry(me: Me, entry: Entry): boolean {
  if (entry.status !== 'pending' || me.role === 'provider') return false;
  return me.role === 'admin' || entry.member_id !== me.member_id;
}

/** Lives outside React state, so that a tap re-renders only its row and the totals. */
export class EntrySelection {
  private entries: readonly Entry[] = [];
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getEntries = (): readonly Entry[] => this.entries;

  hasEntry(id: string): boolean {
    return this.entries.some((entry) => entry.id === id);
  }

  setEntries(entries: readonly Entry[]): void {
    this.entries = entries.slice(0, MAX_SELECTION_SIZE);
    this.listeners.forEach((listener) => listener());
  }

  toggleEntry(entry: Entry): void {
    const otherEntries = this.entries.filter(({ id }) => id !== entry.id);
    this.setEntries(this.hasEntry(entry.id) ? otherEntries : [...otherEntries, entry]);
  }

  /** Drops the entries that are not in `listedEntries`, or changed since they were selected. */
  retainUnchanged(listedEntries: readonly Entry[]): void {
    const versions = new Map(listedEntries.map(({ id, version }) => [id, version]));
    const unchanged = this.entries.filter(({ id, version }) => versions.get(id) === version);
    if (unchanged.length < this.entries.length) this.setEntries(unchanged);
  }
}
