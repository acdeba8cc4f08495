import { ContractProgressCard } from '../../components/contracts/ContractProgressCard';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import type { Domain } from '../domain';

export const assistant: Domain = {
  screens: { Assistant: AssistantScreen },
  homeCards: { admin: [ContractProgressCard] },
};
