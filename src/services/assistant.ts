import type { Schemas } from '../api/types';

export type AssistantGateway = {
  ask: (question: Schemas['QuestionRequest']) => Promise<Schemas['AssistantMessage']>;
};
