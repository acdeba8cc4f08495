import type { Domain } from '../domain';

export const operations: Domain = {};
