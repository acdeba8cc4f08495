import { t } from 'i18next';

import type { QueueItem } from '../offline/queueItem';
import { formatFullDate } from './dateFormats';

/** The text that the person typed: an entry's notes, or a comment. */
export function getTypedText({ body }: QueueItem): string {
  const { notes, text } = body as { notes?: string; text?: string };
  return notes ?? text ?? '';
}

export function describeUnsentItem(item: QueueItem): string {
  return t('session.unsent.savedOn', {
    kind: t(`session.unsent.kinds.${item.kind}`),
    date: formatFullDate(item.createdAt),
  });
}

export function formatUnsentItems(items: QueueItem[]): string {
  return items
    .map((item) => [item.summary, getTypedText(item), describeUnsentItem(item)])
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
