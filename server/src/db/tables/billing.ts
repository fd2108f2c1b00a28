import type { StorePlatform } from '@doorpost/domain';
import type { Generated } from 'kysely';

export interface BillingTables {
  subscriptions: {
    platform: StorePlatform;
    storeId: string;
    orgId: string;
    paidUntil: Date | null;
    checkedAt: Date;
    replaced: Generated<boolean>;
  };
}
