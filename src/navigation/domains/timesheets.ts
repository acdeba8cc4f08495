import type { Domain } from '../domain';

export const timesheets: Domain = {};
