import type { QueueItem } from '../../src/offline/queueItem';
import {
  buildOrderPath,
  formatStatusChange,
  formatTechnicians,
  getEffectiveStatus,
  type OrderVerb,
} from '../../src/utils/orders';
import { setLanguage } from '../support/language';

beforeEach(() => setLanguage('pt-BR'));

const ORDER = { id: 'order-1', status: 'scheduled' } as const;

function createItem(verb: OrderVerb, overrides: Partial<QueueItem> = {}): QueueItem {
  return {
    clientId: verb,
    kind: 'order_status',
    path: buildOrderPath(ORDER.id, verb),
    body: {},
    entities: [],
    summary: verb,
    state: 'queued',
    error: null,
    createdAt: '2026-03-04T11:00:00Z',
    ...overrides,
  };
}

test('the last queued change sets the effective status', () => {
  expect(getEffectiveStatus(ORDER, [createItem('start'), createItem('complete')])).toBe('done');
});

test('a refused change leaves the stored status', () => {
  expect(getEffectiveStatus(ORDER, [createItem('start', { state: 'failed' })])).toBe('scheduled');
});

test('a change to another order leaves the stored status', () => {
  const item = createItem('start', { path: buildOrderPath('order-10', 'start') });

  expect(getEffectiveStatus(ORDER, [item])).toBe('scheduled');
});

test('a cancelled order stays cancelled under a queued start', () => {
  const order = { ...ORDER, status: 'cancelled' } as const;

  expect(getEffectiveStatus(order, [createItem('start')])).toBe('cancelled');
});

test.each([
  [[], 'Sem técnico'],
  [['Diego Souza'], 'Diego Souza'],
  [['Ana Lima', 'Diego Souza'], 'Ana e Diego'],
  [['Ana Lima', 'Diego Souza', 'Rafael Costa'], 'Ana e mais 2'],
])('the technicians %j read "%s"', (names, expected) => {
  expect(formatTechnicians(names.map((name) => ({ id: name, name })))).toBe(expected);
});

test.each([
  ['new', 'scheduled', 'Agendada'],
  ['in_progress', 'scheduled', 'Início desfeito'],
  ['cancelled', 'scheduled', 'Reaberta'],
] as const)('a change from %s to %s is titled "%s"', (previous_status, status, expected) => {
  expect(formatStatusChange({ previous_status, status })).toBe(expected);
});
