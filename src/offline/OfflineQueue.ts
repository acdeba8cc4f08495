import { convertToApiError, type ApiError } from '../api/errors';
import { createSerialExecutor } from '../utils/serialExecutor';
import { getBackoffDelay } from './backoff';
import type { QueueDraft, QueueItem } from './queueItem';

const NO_ITEMS: QueueItem[] = [];

type Sender = { memberId: string; send: (item: QueueItem) => Promise<void> };

type QueueDependencies = {
  readItems: (memberId: string) => Promise<QueueItem[]>;
  writeItems: (memberId: string, items: QueueItem[]) => Promise<void>;
  /** The signed-in member and a function bound to their token; null when signed out or offline. */
  getSender: () => Sender | null;
};

function isItemRefusal(error: ApiError): boolean {
  return error.isRefusal && error.status !== 401 && error.code !== 'no_membership';
}

/** Stores each member's writes, and sends them in order until the server gives a definite answer. */
export class OfflineQueue {
  private readonly itemsByMember = new Map<string, QueueItem[]>();
  private readonly listeners = new Set<() => void>();
  private readonly confirmedClientIds = new Set<string>();
  private readonly runSerially = createSerialExecutor();
  private lastSync: Promise<void> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly dependencies: QueueDependencies) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getItems(memberId: string): QueueItem[] {
    return this.itemsByMember.get(memberId) ?? NO_ITEMS;
  }

  load(memberId: string): Promise<QueueItem[]> {
    return this.update(memberId, (items) => items);
  }

  /** Stores `draft`, replacing a queued or failed item with the same `clientId`. */
  async save(memberId: string, draft: QueueDraft): Promise<void> {
    const newItem: QueueItem = {
      ...draft,
      state: 'queued',
      error: null,
      createdAt: new Date().toISOString(),
    };
    await this.update(memberId, (items) =>
      this.findEditableItem(items, draft.clientId)
        ? items.map((item) => (item.clientId === draft.clientId ? newItem : item))
        : [...items, newItem],
    );
  }

  async discard(memberId: string, clientId: string): Promise<void> {
    await this.update(memberId, (items) => {
      const discardedItem = this.findEditableItem(items, clientId);
      return items.filter((item) => item !== discardedItem);
    });
  }

  /** Resolves when every item has been tried once, or a transient failure has scheduled a retry. */
  sync(): Promise<void> {
    this.lastSync = this.lastSync.then(() => this.sendItems()).catch(() => this.scheduleRetry());
    return this.lastSync;
  }

  /** An editor can stay open while its item is sent, and the server keeps the sent version. */
  private findEditableItem(items: QueueItem[], clientId: string): QueueItem | undefined {
    if (this.confirmedClientIds.has(clientId)) throw new ItemLockedError(clientId, 'confirmed');
    const item = items.find((candidate) => candidate.clientId === clientId);
    if (item?.state === 'sending') throw new ItemLockedError(clientId, 'sending');
    return item;
  }

  private async sendItems(): Promise<void> {
    clearTimeout(this.retryTimer);
    for (
      let sender = this.dependencies.getSender();
      sender;
      sender = this.dependencies.getSender()
    ) {
      const item = await this.claimNextItem(sender.memberId);
      if (!item) return;
      await this.sendItem(sender, item);
      this.failureCount = 0;
    }
  }

  private async claimNextItem(memberId: string): Promise<QueueItem | undefined> {
    const items = await this.update(memberId, (storedItems) => {
      const nextItem = storedItems.find((item) => item.state !== 'failed');
      if (nextItem?.state !== 'queued') return storedItems;
      return storedItems.map((item) => (item === nextItem ? { ...item, state: 'sending' } : item));
    });
    return items.find((item) => item.state !== 'failed');
  }

  private async sendItem({ memberId, send }: Sender, sentItem: QueueItem): Promise<void> {
    let replacement: QueueItem[] = [];
    try {
      await send(sentItem);
      this.confirmedClientIds.add(sentItem.clientId);
    } catch (cause) {
      const error = convertToApiError(cause);
      if (!isItemRefusal(error)) throw error;
      const { code, message, fields } = error;
      replacement = [{ ...sentItem, state: 'failed', error: { code, message, fields } }];
    }
    await this.update(memberId, (items) =>
      items.flatMap((item) => (item.clientId === sentItem.clientId ? replacement : [item])),
    );
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.sync(), getBackoffDelay(this.failureCount));
    this.failureCount += 1;
  }

  /** Runs one change at a time, and publishes it only after storage accepted it. */
  private update(
    memberId: string,
    change: (items: QueueItem[]) => QueueItem[],
  ): Promise<QueueItem[]> {
    return this.runSerially(async () => {
      const items =
        this.itemsByMember.get(memberId) ?? (await this.dependencies.readItems(memberId));
      const changedItems = change(items);
      if (changedItems !== items) await this.dependencies.writeItems(memberId, changedItems);
      this.itemsByMember.set(memberId, changedItems);
      this.listeners.forEach((listener) => listener());
      return changedItems;
    });
  }
}

export class ItemLockedError extends Error {
  constructor(
    clientId: string,
    readonly reason: 'sending' | 'confirmed',
  ) {
    super(`Queue item ${clientId} cannot change, because it is ${reason}.`);
  }
}
