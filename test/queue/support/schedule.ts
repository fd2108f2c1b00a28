import { MINUTE, SECOND } from '@doorpost/domain';

export const DELAYS = [
  10 * SECOND,
  30 * SECOND,
  2 * MINUTE,
  10 * MINUTE,
  30 * MINUTE,
];

export async function exhaustAttempts(phone) {
  for (const delay of DELAYS) {
    await phone.wait(delay);
  }
}
