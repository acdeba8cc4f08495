import type { ErrorBody } from '../api/errors';
import type { Entity } from '../api/types';

export type QueueItemKind = 'time_entry' | 'order_comment' | 'order_status';

/** A POST request to send when the server can be reached. */
export type QueueDraft<Body extends object = object> = {
  /** Sent as the body's `client_id`. */
  clientId: string;
  kind: QueueItemKind;
  path: string;
  body: Body;
  /** The record types to refetch once the server confirms the item. */
  entities: Entity[];
  /** Describes the item outside its own screen, as in the list of unsent items. */
  summary: string;
};

/**
 * `sending` lasts from the first attempt until a definite answer. The server may already hold such
 * an item, so it cannot be edited or discarded.
 */
export type QueueItem<Body extends object = object> = QueueDraft<Body> & {
  state: 'queued' | 'sending' | 'failed';
  error: ErrorBody | null;
  createdAt: string;
};
