import type { Organization, Purchase } from '@doorpost/domain';
import type { Verdict } from '../services/billing';
import type { ApiClient } from './client';
import { isRefusal } from './failures';

export async function reportPurchase(
  client: ApiClient,
  purchase: Purchase,
): Promise<Verdict> {
  const { data: organization, error } = await client.request<Organization>({
    url: '/billing/purchases',
    method: 'POST',
    data: purchase,
  });
  if (error && isRefusal(error)) {
    return { status: 'refused', message: error.message };
  }
  return { status: organization?.entitlementActive ? 'active' : 'notReported' };
}
