import type { Domain } from '../domain';

export const scheduling: Domain = {};
