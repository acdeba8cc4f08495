export type CompanyRoutes = {
  People: undefined;
  PersonDetail: { id: string };
  PersonEditor: { id: string } | undefined;
  RateEditor: { id: string };
  PersonDeactivation: { id: string };
  CompanySettings: undefined;
  Contracts: undefined;
  ContractDetail: { id: string };
  ContractEditor: { id: string } | undefined;
};
