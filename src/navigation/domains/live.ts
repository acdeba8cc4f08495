import type { Domain } from '../domain';

export const live: Domain = {};
