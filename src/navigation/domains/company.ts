import { CompanySettingsScreen } from '../../screens/company/CompanySettingsScreen';
import { ContractDetailScreen } from '../../screens/contracts/ContractDetailScreen';
import { ContractEditorScreen } from '../../screens/contracts/ContractEditorScreen';
import { ContractsScreen } from '../../screens/contracts/ContractsScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { PersonDeactivationScreen } from '../../screens/people/PersonDeactivationScreen';
import { PersonDetailScreen } from '../../screens/people/PersonDetailScreen';
import { PersonEditorScreen } from '../../screens/people/PersonEditorScreen';
import { RateEditorScreen } from '../../screens/people/RateEditorScreen';
import type { Domain } from '../domain';

export const company: Domain = {
  screens: {
    People: PeopleScreen,
    PersonDeactivation: PersonDeactivationScreen,
    PersonDetail: PersonDetailScreen,
    PersonEditor: PersonEditorScreen,
    RateEditor: RateEditorScreen,
    CompanySettings: CompanySettingsScreen,
    Contracts: ContractsScreen,
    ContractDetail: ContractDetailScreen,
    ContractEditor: ContractEditorScreen,
  },
};
