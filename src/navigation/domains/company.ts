import { ContractDetailScreen } from '../../screens/contracts/ContractDetailScreen';
import { ContractEditorScreen } from '../../screens/contracts/ContractEditorScreen';
import { ContractsScreen } from '../../screens/contracts/ContractsScreen';
import type { Domain } from '../domain';

export const company: Domain = {
  screens: {
    Contracts: ContractsScreen,
    ContractDetail: ContractDetailScreen,
    ContractEditor: ContractEditorScreen,
  },
};
