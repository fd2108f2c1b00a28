import type { Plan } from '../../services/billing';

/** "every month" or "every 3 months" */
export function formatPeriod({ count, unit }: Plan['period']): string {
  return count === 1 ? `every ${unit}` : `every ${count} ${unit}s`;
}

/** The stores demand this beside the Buy button. */
export function renewalTerms(
  { price, period }: Plan,
  platform: string,
): string {
  const [account, deadline] =
    platform === 'ios'
      ? ['Apple Account', 'at least 24 hours before']
      : ['Google Play account', 'before'];
  return `Your ${account} is charged ${price} ${formatPeriod(period)}. The subscription renews automatically unless you cancel it there ${deadline} the period ends.`;
}
