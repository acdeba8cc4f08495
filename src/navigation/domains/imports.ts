import type { Domain } from '../domain';

export const imports: Domain = {};
