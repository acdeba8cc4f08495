import { t } from 'i18next';

import type { QueueItem } from '../offline/queueItem';
import { formatFullDate } from './dateFormats';

export function getNotes({ body }: QueueItem): string {
  return (body as { notes?: string }).notes ?? '';
}

export function describeUnsentItem(item: QueueItem): string {
  return t('session.unsent.savedOn', {
    kind: t(`session.unsent.kinds.${item.kind}`),
    date: formatFullDate(item.createdAt),
  });
}

export function formatUnsentItems(items: QueueItem[]): string {
  return items
    .map((item) => [item.summary, getNotes(item), describeUnsentItem(item)])
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
