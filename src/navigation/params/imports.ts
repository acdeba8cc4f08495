export type ImportRoutes = {
  Imports: undefined;
  ImportDetail: { id: string };
};
