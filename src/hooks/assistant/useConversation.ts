import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Schemas } from '../../api/types';
import { useRuntime } from '../../runtime';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

type Question = Schemas['QuestionRequest'];

/** The stored history, newest first, under the answers received since the screen opened. */
export function useConversation() {
  const { api, queryClient, services } = useRuntime();
  const history = usePagedQuery('/assistant/messages', { entities: [] });
  const [newMessages, setNewMessages] = useState<Schemas['AssistantMessage'][]>([]);
  const question = useMutation({
    mutationFn: (body: Question) =>
      services.assistant?.ask(body) ?? api.post('/assistant', { body }),
    onSuccess: (message) => {
      setNewMessages((messages) => [message, ...messages]);
      void queryClient.invalidateQueries({
        queryKey: ['/assistant/messages'],
        refetchType: 'none',
      });
    },
  });
  const storedMessages =
    history.data?.filter(({ id }) => !newMessages.some((message) => message.id === id)) ?? [];

  async function clearHistory(): Promise<void> {
    await api.delete('/assistant/messages');
    await history.refetch();
    setNewMessages([]);
    question.reset();
  }

  return {
    history,
    messages: [...newMessages, ...storedMessages],
    /** The question that awaits its answer, or that failed. */
    openQuestion: question.isSuccess ? undefined : question.variables?.text,
    isWaiting: question.isPending,
    error: question.error,
    askQuestion: (text: string) => question.mutate({ text, client_id: randomUUID() }),
    retryQuestion: () => question.variables && question.mutate(question.variables),
    clearHistory,
  };
}

export function useSuggestions(): string[] {
  return useApiQuery('/assistant/suggestions', { entities: [] }).data?.suggestions ?? [];
}
