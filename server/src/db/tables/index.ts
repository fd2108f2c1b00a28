import type { AccountTables } from './accounts';
import type { BillingTables } from './billing';
import type { GeoTables } from './geo';
import type { ReportTables } from './reports';
import type { SetupTables } from './setup';

export interface Tables
  extends AccountTables, SetupTables, ReportTables, BillingTables, GeoTables {}
