import { randomUUID } from 'expo-crypto';

import type { AssistantGateway } from '../../src/services/assistant';

/** Gives every question the same answer, for work on the chat without the server's classifier. */
export const cannedAssistant: AssistantGateway = {
  ask: async ({ text, client_id }) => ({
    id: randomUUID(),
    client_id: client_id ?? null,
    question: text,
    text: 'Horas pendentes · resposta de exemplo\n14h 00 aguardam aprovação, no valor de R$ 600,00.',
    refs: [
      { type: 'time_entry', id: null, label: 'Ver apontamentos', detail: '14h 00', filters: null },
    ],
    suggestions: [],
    intent: 'pending_hours',
    outcome: 'answered',
    created_at: new Date().toISOString(),
  }),
};
