/** The device's keychain or keystore. A key consists of letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
