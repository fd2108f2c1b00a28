import { z } from 'zod';
import { DAY } from './durations';

export const ENTITLEMENT_RECHECK = DAY;
/** How long an active entitlement holds without a fresh answer, on the phone and on the server. */
export const ENTITLEMENT_GRACE = 7 * DAY;

export const ASK_TO_SUBSCRIBE =
  'Ask your administrator to activate the subscription.';

export const purchaseSchema = z.object({
  platform: z.enum(['ios', 'android'], 'The platform is ios or android.'),
  purchaseToken: z
    .string('This is not a purchase token.')
    .max(20_000)
    .regex(/^[!-~]+$/),
});
export type Purchase = z.infer<typeof purchaseSchema>;
export type StorePlatform = Purchase['platform'];
