import { company } from './company';
import { hours } from './hours';
import { money } from './money';
import { operations } from './operations';

export const SCREEN_GROUPS = { hours, operations, money, company };
