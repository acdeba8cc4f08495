import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the component's lifetime, so that a retried create returns the first record. */
export function useClientId(): string {
  const [clientId] = useState(randomUUID);
  return clientId;
}
