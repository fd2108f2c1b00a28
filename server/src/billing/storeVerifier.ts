import type { StorePlatform } from '@doorpost/domain';

export interface StoreVerifier {}

/** A store with no settings has no verifier, and verifies nothing. */
export type StoreVerifiers = Partial<Record<StorePlatform, StoreVerifier>>;
