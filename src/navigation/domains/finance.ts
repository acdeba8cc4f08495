import type { Domain } from '../domain';

export const finance: Domain = {};
