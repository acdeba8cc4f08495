import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import type { LiveEvent } from './types';

const OPEN_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 20 seconds.
const SILENCE_TIMEOUT_MS = 45_000;

export type EventStreamOptions = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called on the first heartbeat, from which no event is missed. */
  onOpen: () => void;
  onEvent: (event: LiveEvent) => void;
};

/** Resolves when the server ends the stream. Rejects when it fails, stalls or is aborted. */
export async function readEventStream({
  url,
  headers,
  signal,
  onOpen,
  onEvent,
}: EventStreamOptions): Promise<void> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal.addEventListener('abort', abort);
  // expo/fetch has no timeouts of its own.
  let timer = setTimeout(abort, OPEN_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: { ...headers, Accept: 'text/event-stream' },
      signal: controller.signal,
    });
    if (!response.ok || !response.body) {
      throw new Error(`The event stream was refused with status ${response.status}.`);
    }
    let isOpen = false;
    const parser = createParser({
      onComment: () => {
        if (!isOpen) onOpen();
        isOpen = true;
      },
      onEvent: ({ data }) => onEvent(JSON.parse(data)),
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(timer);
      timer = setTimeout(abort, SILENCE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    abort();
  }
}
