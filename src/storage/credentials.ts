import { z } from 'zod';
import type { SecretStore } from '../services/secrets';

/** Kept as one secret, so that a token can never meet another user's unsent work. */
export interface Credentials {
  token: string;
  userId: string;
}

const storedSchema = z.object({
  version: z.literal(1),
  token: z.string(),
  userId: z.string(),
});

/** An unreadable keychain counts as signed out, since signing in replaces its entry. */
export async function readCredentials(
  secrets: SecretStore,
): Promise<Credentials | null> {
  try {
    const { token, userId } = storedSchema.parse(
      JSON.parse((await secrets.read()) ?? ''),
    );
    return { token, userId };
  } catch {
    return null;
  }
}

export function writeCredentials(
  secrets: SecretStore,
  credentials: Credentials,
): Promise<void> {
  return secrets.write(JSON.stringify({ version: 1, ...credentials }));
}
