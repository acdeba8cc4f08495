import type { PushGateway, PushMessage } from '../../src/services/notifications';

const MESSAGE_INTERVAL_MS = 10_000;

const SCRIPT: PushMessage[] = [
  {
    id: 'scripted-announcement',
    kind: 'announcement',
    title: 'Novo comunicado',
    body: 'Treinamento de NR-10 na sexta-feira',
    ref_type: 'announcement',
    ref_id: null,
  },
  {
    id: 'scripted-approval',
    kind: 'event',
    title: 'Horas aprovadas',
    body: '3 apontamentos, 21h 30',
    ref_type: 'time_entry',
    ref_id: null,
  },
  {
    id: 'scripted-order',
    kind: 'order_update',
    title: 'OS 128 em andamento',
    body: 'Condomínio Aurora',
    ref_type: 'service_order',
    ref_id: null,
  },
];

/** Emits SCRIPT, to try the display and the tap of a push without a second user. */
export function createScriptedPushGateway(): PushGateway {
  return {
    register: async (token) => console.info(`Registered device token ${token}`),
    onMessage: (handler) => {
      const timers = SCRIPT.map((message, index) =>
        setTimeout(() => handler(message), (index + 1) * MESSAGE_INTERVAL_MS),
      );
      return () => timers.forEach(clearTimeout);
    },
  };
}
