import type { Domain } from '../domain';
import { accounts } from './accounts';
import { assistant } from './assistant';
import { company } from './company';
import { finance } from './finance';
import { imports } from './imports';
import { live } from './live';
import { operations } from './operations';
import { payouts } from './payouts';
import { reports } from './reports';
import { scheduling } from './scheduling';
import { timesheets } from './timesheets';

export const DOMAINS: Domain[] = [
  accounts,
  finance,
  scheduling,
  timesheets,
  operations,
  company,
  live,
  payouts,
  imports,
  reports,
  assistant,
];
