import type { Domain } from '../domain';

export const payouts: Domain = {};
