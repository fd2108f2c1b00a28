import type { Role } from '@doorpost/domain';
import type { Generated } from 'kysely';

export interface AccountTables {
  organizations: {
    id: Generated<string>;
    name: string;
    entitlementActive: Generated<boolean>;
    entitlementCheckedAt: Date | null;
    entitlementRecheckAt: Date | null;
    everPaid: Generated<boolean>;
  };
  users: {
    id: Generated<string>;
    orgId: string;
    email: string | null;
    displayName: string;
    role: Role;
    isOwner: Generated<boolean>;
    active: Generated<boolean>;
  };
  sessions: {
    tokenHash: Buffer;
    userId: string;
    lastUsedAt: Date;
  };
  signInCodes: {
    addressHash: string;
    codeHash: string | null;
    expiresAt: Date;
    wrongTries: Generated<number>;
    lockedUntil: Date | null;
  };
  requestCounts: { key: string; count: number; resetsAt: Date };
}
