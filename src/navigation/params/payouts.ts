export type PayoutRoutes = {
  Payouts: undefined;
  PayoutDetail: { id: string };
  /** `id` edits the adjustments of a stored payout. Without params, it pays everyone. */
  PayoutEditor: { member_id: string } | { id: string } | undefined;
  PixKey: undefined;
  Settlement: undefined;
  DeletionRequestEditor: undefined;
};
