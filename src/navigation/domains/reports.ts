import type { Domain } from '../domain';

export const reports: Domain = {};
