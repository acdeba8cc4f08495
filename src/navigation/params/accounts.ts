export type AccountRoutes = {
  TenantEntry: undefined;
  SignIn: undefined;
  Profile: undefined;
};
