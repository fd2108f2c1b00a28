import type { ConsumableUse, Role, SignerType } from '@doorpost/domain';
import type { ZodError } from 'zod';

/** "1 task" or "3 tasks". Hermes has no Intl.PluralRules. */
export function countOf(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Electrical · Second floor", leaving out what is empty. */
export function joinDetails(
  ...details: (string | null | undefined | false)[]
): string {
  return details.filter(Boolean).join(' · ');
}

export function formatAmount({
  quantity,
  unit,
}: Pick<ConsumableUse, 'quantity' | 'unit'>): string {
  // A small l looks like a 1, so "1 l" would read as eleven.
  return `${quantity} ${unit === 'l' ? 'L' : unit}`;
}

export function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .map(word => /\p{L}/u.exec(word)?.[0])
    .filter(Boolean);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function firstMessage(error: ZodError): string {
  return error.issues[0]?.message ?? error.message;
}

export const SIGNER_TYPE_NAMES: Record<SignerType, string> = {
  customer: 'Customer',
  manager: 'Manager',
  employee: 'Employee',
};

export const ROLE_NAMES: Record<Role, string> = {
  caretaker: 'Caretaker',
  admin: 'Administrator',
};
