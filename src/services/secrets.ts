/** Holds one secret in the keychain. Every call rejects when the keychain fails. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
