import { t } from 'i18next';

import type { QueueItem } from '../offline/queueItem';
import { formatFullDate } from './dateFormats';

export function describeSaveDate(item: QueueItem): string {
  return t('session.unsent.savedOn', { date: formatFullDate(item.createdAt) });
}

export function formatUnsentItems(items: QueueItem[]): string {
  return items.map((item) => `${item.summary}\n${describeSaveDate(item)}`).join('\n\n');
}
