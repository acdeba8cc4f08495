export type PayoutRoutes = {
  Payouts: undefined;
  PayoutDetail: { id: string };
  PayoutEditor: { member_id: string } | undefined;
  PixKey: undefined;
};
